import { createNanoEvents } from 'nanoevents';
import type { AppStateStatus } from 'react-native';

type Listener = (state: AppStateStatus) => void;

/** React Native's `AppState`. */
export class FakeAppState {
  currentState: AppStateStatus = 'active';
  private readonly events = createNanoEvents<{ change: Listener }>();

  addEventListener(type: 'change', listener: Listener): { remove: () => void } {
    return { remove: this.events.on(type, listener) };
  }

  setState(state: AppStateStatus): void {
    this.currentState = state;
    this.events.emit('change', state);
  }
}
