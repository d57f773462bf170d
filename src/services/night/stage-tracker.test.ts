import { createSleepSample } from '../../../dev/testing/sleep-fixtures';
import { createTestPhone, parseTime } from '../../../dev/testing/test-phone';
import { createServiceContext } from '../service-context';
import { StageTracker } from './stage-tracker';

const NIGHT = { id: 'night', startAt: parseTime('23:00') };

function createEstimate(stage, time) {
  return { stage, source: 'estimate', observedAt: parseTime(time), stageStartAt: parseTime(time) };
}

async function launchTracker(phone) {
  const tracker = new StageTracker(await createServiceContext(phone.launchProcess()));
  const firedStages = [];
  tracker.events.on('observation', ({ stage }) => firedStages.push(stage));
  await tracker.beginNight(NIGHT);
  return { phone, tracker, firedStages, getLiveStage: () => tracker.store.getState().observation };
}

async function createTrackerAt(time) {
  return launchTracker(await createTestPhone({ startAt: parseTime(time) }));
}

it('observes a health sample at its end', async () => {
  const { tracker, getLiveStage } = await createTrackerAt('02:50');

  tracker.handleSleepSamples([createSleepSample('deep', '02:10', '02:41')]);

  expect(getLiveStage()).toMatchObject({
    stage: 'deep',
    source: 'health',
    observedAt: parseTime('02:41'),
  });
});

it('replaces a health sample with a newer estimate', async () => {
  const { tracker, getLiveStage } = await createTrackerAt('02:50');
  tracker.handleSleepSamples([createSleepSample('deep', '02:10', '02:41')]);

  tracker.handleEstimate(createEstimate('core', '02:45'));

  expect(getLiveStage()).toMatchObject({ stage: 'core', source: 'estimate' });
});

it('ignores a health sample that is older than the estimate', async () => {
  const { tracker, firedStages } = await createTrackerAt('02:50');
  tracker.handleEstimate(createEstimate('core', '02:45'));

  tracker.handleSleepSamples([createSleepSample('deep', '02:10', '02:41')]);

  expect(firedStages).toEqual(['core']);
});

it('prefers a health sample to an estimate of the same instant', async () => {
  const { tracker, firedStages } = await createTrackerAt('02:50');
  tracker.handleSleepSamples([createSleepSample('deep', '02:10', '02:50')]);

  tracker.handleEstimate(createEstimate('core', '02:50'));

  expect(firedStages).toEqual(['deep']);
});

it.each([
  ['03:25:59', 'deep'],
  ['03:26:00', undefined],
])('at %s shows a sample that ended at 02:41 as %s', async (time, expectedStage) => {
  const { phone, tracker, getLiveStage } = await createTrackerAt('02:50');
  tracker.handleSleepSamples([createSleepSample('deep', '02:10', '02:41')]);

  await phone.clock.advanceTo(parseTime(time));

  expect(getLiveStage()?.stage).toBe(expectedStage);
});

it.each([
  ['an inBed sample', createSleepSample('inBed', '23:00', '23:05')],
  ['a sample from before Start', createSleepSample('core', '22:30', '22:55')],
  ['a sample with no duration', createSleepSample('core', '23:05', '23:05')],
  ['a sample with a future start', createSleepSample('core', '23:20', '23:30')],
])('does not observe %s', async (_description, sample) => {
  const { tracker, getLiveStage } = await createTrackerAt('23:10');

  tracker.handleSleepSamples([sample]);

  expect(getLiveStage()).toBeNull();
});

it('fires nothing for a sample that is delivered 45 min late', async () => {
  const { tracker, firedStages } = await createTrackerAt('03:26');

  tracker.handleSleepSamples([createSleepSample('deep', '02:10', '02:41')]);

  expect(firedStages).toEqual([]);
});

it('fires only the newest sample of a delivery', async () => {
  const { tracker, firedStages } = await createTrackerAt('03:00');

  tracker.handleSleepSamples([
    createSleepSample('rem', '02:41', '03:00'),
    createSleepSample('deep', '02:10', '02:41'),
  ]);

  expect(firedStages).toEqual(['rem']);
});

it('prefers a stage to asleepUnspecified when both end together', async () => {
  const { tracker, firedStages } = await createTrackerAt('03:00');

  tracker.handleSleepSamples([
    createSleepSample('rem', '02:41', '03:00'),
    createSleepSample('asleepUnspecified', '02:50', '03:00', { source: 'other' }),
  ]);

  expect(firedStages).toEqual(['rem']);
});

it('fires nothing for the morning batch', async () => {
  const { tracker, firedStages } = await createTrackerAt('06:40');

  tracker.handleSleepSamples([
    createSleepSample('core', '23:20', '03:00'),
    createSleepSample('rem', '03:00', '06:35'),
  ]);

  expect(firedStages).toEqual([]);
});

it('restores the stage after a restart without firing it again', async () => {
  const { phone, tracker } = await createTrackerAt('02:50');
  tracker.handleSleepSamples([createSleepSample('deep', '02:10', '02:41')]);
  await phone.clock.waitForIdle();

  const { getLiveStage, firedStages } = await launchTracker(phone);

  expect(getLiveStage().stage).toBe('deep');
  expect(firedStages).toEqual([]);
});

it('observes nothing after the night has ended', async () => {
  const { tracker, firedStages } = await createTrackerAt('02:50');
  await tracker.endNight();

  tracker.handleEstimate(createEstimate('core', '02:50'));

  expect(firedStages).toEqual([]);
});
