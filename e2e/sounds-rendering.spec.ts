import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import { buildSync } from 'esbuild';

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');
const TIMER_SEC = 15 * 60;
const START_TIMED_RAIN = [
  [0, 'playLoop', 'rain'],
  [0, 'scheduleFade', TIMER_SEC * 1000],
];

/**
 * Renders `calls` of `[timeSec, method, argument]` on a SoundGraph, and returns the output at each
 * of `probeTimesSec`. Rain and the alarm are a constant 1 and other files are silent, so the output
 * is their gain.
 */
function renderGains(page, calls, probeTimesSec) {
  return page.evaluate(
    async ({ calls, probeTimesSec }) => {
      // A multiple of the 128-frame render quantum, so that each call lands on its exact second.
      const sampleRate = 8192;
      const context = new OfflineAudioContext(
        1,
        (Math.max(...probeTimesSec) + 1) * sampleRate,
        sampleRate,
      );
      const decodeFile = async (name) => {
        const buffer = context.createBuffer(1, sampleRate, sampleRate);
        buffer.getChannelData(0).fill(name === 'rain' || name === 'alarm' ? 1 : 0);
        return buffer;
      };
      const graph = new globalThis.audio.SoundGraph({ context, decodeFile });

      for (const [timeSec, dueCalls] of Map.groupBy(calls, (call) => call[0])) {
        context.suspend(timeSec).then(async () => {
          for (const [, method, argument] of dueCalls) await graph[method](argument);
          await context.resume();
        });
      }
      const samples = (await context.startRendering()).getChannelData(0);
      return probeTimesSec.map((timeSec) =>
        Number(samples[Math.round(timeSec * sampleRate)].toFixed(2)),
      );
    },
    { calls, probeTimesSec },
  );
}

test.beforeEach(async ({ page }) => {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(REPOSITORY_DIRECTORY, 'src/adapters/audio/sound-graph.ts')],
    bundle: true,
    globalName: 'audio',
    write: false,
  });
  await page.addScriptTag({ content: outputFiles[0].text });
});

test('renders the bundled rain at half gain at 14:30 and silent from 15:00', async ({ page }) => {
  const fileBase64 = readFileSync(
    path.join(REPOSITORY_DIRECTORY, 'assets/sounds/rain.flac'),
    'base64',
  );

  const gains = await page.evaluate(
    async ({ fileBase64, timerSec }) => {
      const sampleRate = 44_100;
      const context = new OfflineAudioContext(2, (timerSec + 1) * sampleRate, sampleRate);
      const response = await fetch(`data:audio/flac;base64,${fileBase64}`);
      const rain = await context.decodeAudioData(await response.arrayBuffer());
      const input = rain.getChannelData(0).slice();
      const graph = new globalThis.audio.SoundGraph({ context, decodeFile: async () => rain });
      await graph.playLoop('rain');
      graph.scheduleFade(timerSec * 1000);
      const output = (await context.startRendering()).getChannelData(0);

      // A least-squares fit over 20 ms. It would be near 0 had a repeat added or lost one frame.
      const measureGain = (timeSec) => {
        let product = 0;
        let energy = 0;
        for (let offset = 0; offset < 0.02 * sampleRate; offset += 1) {
          const index = timeSec * sampleRate + offset;
          product += output[index] * input[index % input.length];
          energy += input[index % input.length] ** 2;
        }
        return Math.abs(product / energy);
      };
      return [60, 30, 0].map((remainingSec) => measureGain(timerSec - remainingSec));
    },
    { fileBase64, timerSec: TIMER_SEC },
  );

  expect(gains).toEqual([expect.closeTo(1, 3), expect.closeTo(0.5, 3), 0]);
});

test('fades linearly from the chosen volume', async ({ page }) => {
  const gains = await renderGains(
    page,
    [...START_TIMED_RAIN, [850, 'setVolume', 0.8]],
    [855, 870, 885, 900],
  );

  expect(gains).toEqual([0.48, 0.32, 0.16, 0]);
});

test('moves the fade earlier after a call stopped the audio clock for a minute', async ({
  page,
}) => {
  const resumeCalls = [
    [300, 'stopLoop'],
    [300, 'playLoop', 'rain'],
    [300, 'scheduleFade', 540_000],
  ];

  const gains = await renderGains(page, [...START_TIMED_RAIN, ...resumeCalls], [780, 810, 840]);

  expect(gains).toEqual([1, 0.5, 0]);
});

test('continues the fade when playback resumes inside it', async ({ page }) => {
  const calls = [
    [0, 'playLoop', 'rain'],
    [0, 'scheduleFade', 30_000],
  ];

  expect(await renderGains(page, calls, [3, 15, 30])).toEqual([0.45, 0.25, 0]);
});

test('returns gradually to full gain when the timer is switched off during the fade', async ({
  page,
}) => {
  const calls = [...START_TIMED_RAIN, [870, 'scheduleFade', null]];

  expect(await renderGains(page, calls, [870, 870.75, 905])).toEqual([0.5, 0.75, 1]);
});

test('fades the next sound in', async ({ page }) => {
  const calls = [
    [0, 'playLoop', 'ocean'],
    [10, 'playLoop', 'rain'],
  ];

  expect(await renderGains(page, calls, [10, 10.75, 11.5])).toEqual([0, 0.5, 1]);
});

test('fades the previous sound out', async ({ page }) => {
  const calls = [...START_TIMED_RAIN, [10, 'playLoop', 'ocean']];

  expect(await renderGains(page, calls, [10, 10.75, 11.5])).toEqual([1, 0.5, 0]);
});

test('raises the alarm tone to full gain whatever the volume and the timer', async ({ page }) => {
  const calls = [
    [0, 'setVolume', 0],
    [0, 'scheduleFade', 0],
    [1, 'startAlarmTone'],
  ];

  expect(await renderGains(page, calls, [1, 16, 31, 120])).toEqual([0.1, 0.32, 1, 1]);
});
