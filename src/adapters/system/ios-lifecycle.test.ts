import { iosLifecycle } from './ios-lifecycle';
import { FakeAppState } from '../../../dev/fakes/fake-app-state';

let mockAppState;

jest.mock('react-native', () => ({
  get AppState() {
    return mockAppState;
  },
}));

beforeEach(() => {
  mockAppState = new FakeAppState();
});

it('stays in the foreground behind a prompt', () => {
  mockAppState.setState('inactive');

  expect(iosLifecycle.isForeground()).toBe(true);
});

it('reports each move between foreground and background once', () => {
  const changes = [];
  iosLifecycle.subscribe((isForeground) => changes.push(isForeground));

  for (const state of ['inactive', 'active', 'inactive', 'background', 'inactive', 'active']) {
    mockAppState.setState(state);
  }

  expect(changes).toEqual([false, true]);
});
