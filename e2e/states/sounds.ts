import type { StateSequence } from './screen-state';

export const SOUND_STATES = [
  [
    {
      name: 'sound-stopped',
      expectedText: 'Play rain',
      arrange: (app) => app.open({ path: '/sound' }),
    },
    {
      name: 'sound-playing',
      expectedText: 'Pause rain',
      isMain: true,
      arrange: (app) => app.pressButton('Play rain'),
    },
    {
      name: 'sound-interrupted',
      expectedText: 'Paused for a call',
      arrange: (app) => app.evaluate(({ phone }) => phone.audio.beginInterruption()),
    },
    {
      name: 'sound-error',
      expectedText: 'Couldn’t play',
      arrange: async (app) => {
        app.allowConsoleError(/sound_play_failed/);
        await app.evaluate(({ phone }) => (phone.audio.isFailing = true));
        await app.page.getByRole('radio', { name: 'Ocean' }).click();
      },
    },
  ],
] satisfies StateSequence[];
