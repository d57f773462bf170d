import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

function renderPendingButton() {
  const resolvers = [];
  render(<Button label="Save" onPress={() => new Promise((resolve) => resolvers.push(resolve))} />);
  return { resolvers, pressButton: () => fireEvent.press(screen.getByRole('button')) };
}

it('ignores a second tap while the first is pending', () => {
  const { resolvers, pressButton } = renderPendingButton();

  pressButton();
  pressButton();

  expect(resolvers).toHaveLength(1);
});

it('accepts a tap after the previous one has finished', async () => {
  const { resolvers, pressButton } = renderPendingButton();
  pressButton();
  await act(async () => resolvers[0]());

  pressButton();

  expect(resolvers).toHaveLength(2);
});

it('tells VoiceOver that it is busy', () => {
  const { pressButton } = renderPendingButton();

  pressButton();

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
