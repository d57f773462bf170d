import { HistoryTestApp } from '../../../dev/testing/history-test-app';
import { createSleepSample } from '../../../dev/testing/sleep-fixtures';
import { listStageSegments } from '../../database/repositories/stage-repository';

const OTHER_APP = { source: 'other' };
const PHONE = { source: 'phone' };

/** Delivers `samples` on the evening after the test night. */
async function recordSamples(samples) {
  const app = await HistoryTestApp.launch();
  await app.advanceTo('17:30');
  const sampleIds = await app.deliverSamples(samples);
  return { app, sampleIds, nights: await app.listNights() };
}

function createIsoSample(start, end) {
  return {
    type: 'sleep',
    stage: 'core',
    source: 'watch',
    startAt: Date.parse(start),
    endAt: Date.parse(end),
  };
}

describe('samples as real health stores hold them', () => {
  it("adds another app's sleep only where the watch has no stage", async () => {
    const { nights } = await recordSamples([
      createSleepSample('core', '23:00', '06:00'),
      createSleepSample('asleepUnspecified', '22:50', '06:10', OTHER_APP),
    ]);

    expect(nights).toMatchObject([{ state: 'complete', asleepMin: 440, coreMin: 420 }]);
  });

  it('keeps one night when an app writes ever longer copies of it', async () => {
    const { app, nights } = await recordSamples([
      createSleepSample('asleepUnspecified', '23:00', '03:00', OTHER_APP),
      createSleepSample('asleepUnspecified', '23:00', '05:00', OTHER_APP),
    ]);
    await app.advanceTo('08:00', 1);

    await app.deliverSamples([createSleepSample('asleepUnspecified', '23:00', '06:20', OTHER_APP)]);

    expect(await app.listNights()).toMatchObject([{ id: nights[0].id, asleepMin: 440 }]);
  });

  it("unites the phone's and the watch's time in bed", async () => {
    const { nights } = await recordSamples([
      createSleepSample('inBed', '22:30', '06:00', PHONE),
      createSleepSample('inBed', '23:00', '05:30'),
      createSleepSample('core', '23:00', '05:30'),
    ]);

    expect(nights).toMatchObject([{ inBedMin: 450, asleepMin: 390 }]);
  });

  it.each([
    ['no inBed sample', []],
    ['an inBed sample shorter than the sleep', [createSleepSample('inBed', '00:00', '04:00')]],
  ])('has an efficiency of at most 100 with %s', async (_name, inBedSamples) => {
    const { nights } = await recordSamples([
      createSleepSample('core', '23:00', '06:00'),
      ...inBedSamples,
    ]);

    expect(nights).toMatchObject([{ inBedMin: 420, efficiency: 100 }]);
  });

  it('scores unstaged sleep without the balance part', async () => {
    const { nights } = await recordSamples([
      createSleepSample('asleepUnspecified', '23:00', '05:00'),
    ]);

    expect(nights).toMatchObject([{ state: 'complete', score: 85, scoreParts: { balance: null } }]);
  });

  it('makes no night and no debt from years of inBed samples', async () => {
    const { app } = await recordSamples(
      Array.from({ length: 1000 }, (_, index) =>
        createSleepSample('inBed', '23:00', '06:00', { ...PHONE, dayOffset: -index }),
      ),
    );

    await app.services.historyImporter.importHistory();

    expect(await app.listNights()).toEqual([]);
    expect(await app.readDebtMin()).toBe(0);
  });

  it.each([
    ['with', [createSleepSample('core', '23:00', '06:00')], 60],
    ['without', [], 0],
  ])(
    'leaves an afternoon nap out of the debt %s a night before it',
    async (_name, nightSamples, debtMin) => {
      const { app, nights } = await recordSamples([
        ...nightSamples,
        createSleepSample('asleepUnspecified', '14:00', '15:10'),
      ]);

      expect(nights.at(-1)).toMatchObject({ state: 'nap', asleepMin: 70, score: null });
      expect(await app.readDebtMin()).toBe(debtMin);
    },
  );

  it.each([
    ['no duration', createSleepSample('awake', '07:00', '07:00')],
    ['an end before its start', createSleepSample('core', '07:30', '07:00')],
    ['a future start', createSleepSample('core', '23:00', '06:00', { dayOffset: 1 })],
  ])('drops a sample with %s', async (_name, invalidSample) => {
    const { nights } = await recordSamples([
      createSleepSample('core', '23:00', '06:00'),
      invalidSample,
    ]);

    expect(nights).toMatchObject([{ asleepMin: 420, inBedMin: 420 }]);
  });

  it('recomputes the whole of a session that lasts many days', async () => {
    const app = await HistoryTestApp.launch();
    await app.advanceTo('08:00', 20);
    await app.deliverSamples(
      Array.from({ length: 15 }, (_, index) =>
        createIsoSample(`2027-01-${12 + index}T01:00Z`, `2027-01-${13 + index}T00:00Z`),
      ),
    );

    await app.deliverSamples([createIsoSample('2027-01-27T00:00Z', '2027-01-27T00:10Z')]);

    expect(await app.listNights()).toMatchObject([{ asleepMin: 15 * 23 * 60 + 10 }]);
  });
});

describe('changed and deleted samples', () => {
  const HALVES = [
    createSleepSample('core', '23:00', '03:00'),
    createSleepSample('rem', '03:00', '07:00'),
  ];

  it('recomputes the same row after a deletion', async () => {
    const { app, sampleIds, nights } = await recordSamples(HALVES);

    await app.deleteSamples([sampleIds[1]]);

    expect(await app.listNights()).toMatchObject([{ id: nights[0].id, asleepMin: 240, remMin: 0 }]);
  });

  it('stores new stages that leave every total as it was', async () => {
    const { app, sampleIds, nights } = await recordSamples(HALVES);

    app.phone.health.deleteSamples(sampleIds);
    await app.deliverSamples([
      createSleepSample('rem', '23:00', '03:00'),
      createSleepSample('core', '03:00', '07:00'),
    ]);

    const segments = await app.services.database.read((transaction) =>
      listStageSegments(transaction, nights[0].id),
    );
    expect(segments.map(({ stage }) => stage)).toEqual(['rem', 'core']);
  });

  it('removes an unstarted night whose samples are all deleted', async () => {
    const { app, sampleIds } = await recordSamples(HALVES);

    await app.deleteSamples(sampleIds);

    expect(await app.listNights()).toEqual([]);
  });

  it('keeps a started night as incomplete when its samples are all deleted', async () => {
    const app = await HistoryTestApp.launch();
    const id = await app.trackNight('23:00', '07:00');
    const sampleIds = await app.deliverSamples(HALVES);
    await app.advanceTo('15:00');

    await app.deleteSamples(sampleIds);

    expect(await app.listNights()).toMatchObject([
      { id, state: 'incomplete', asleepMin: 0, score: null },
    ]);
  });

  it('joins a night and a nap when a late sample closes the gap', async () => {
    const { app, nights } = await recordSamples([
      HALVES[0],
      createSleepSample('core', '06:00', '07:00'),
    ]);

    await app.deliverSamples([createSleepSample('deep', '03:00', '06:00')]);

    expect(await app.listNights()).toMatchObject([{ id: nights[0].id, asleepMin: 480 }]);
  });

  it('turns a night into a nap when a longer session of its date arrives', async () => {
    const { app } = await recordSamples([HALVES[0]]);

    await app.deliverSamples([createSleepSample('core', '11:00', '17:00')]);

    expect(await app.listNights()).toMatchObject([
      { state: 'nap', score: null },
      { state: 'complete' },
    ]);
  });

  it('scores a recomputed night against the goal that it had', async () => {
    const { app } = await recordSamples([HALVES[0]]);
    await app.services.settings.updateSettings({ goalMin: 600 });

    await app.deliverSamples([HALVES[1]]);

    expect(await app.listNights()).toMatchObject([{ goalMin: 480, scoreParts: { duration: 100 } }]);
  });
});

describe('time zones', () => {
  it.each([
    ['2027-03-13T23:00-05:00', '2027-03-14T07:00-04:00', 420, -300, -240],
    ['2027-11-06T23:00-04:00', '2027-11-07T07:00-05:00', 540, -240, -300],
  ])(
    'counts elapsed time from %s to %s',
    async (start, end, asleepMin, startUtcOffsetMin, endUtcOffsetMin) => {
      const app = await HistoryTestApp.launch({ startAt: Date.parse(start) });
      await app.phone.clock.advanceTo(Date.parse(end));

      await app.deliverSamples([createIsoSample(start, end)]);

      expect(await app.listNights()).toMatchObject([
        { asleepMin, startUtcOffsetMin, endUtcOffsetMin },
      ]);
    },
  );

  it('updates the end offset when a late sample crosses a daylight-saving change', async () => {
    const app = await HistoryTestApp.launch({ startAt: Date.parse('2027-03-13T22:00-05:00') });
    await app.phone.clock.advanceTo(Date.parse('2027-03-14T08:00-04:00'));
    await app.deliverSamples([createIsoSample('2027-03-13T23:00-05:00', '2027-03-14T01:00-05:00')]);

    await app.deliverSamples([createIsoSample('2027-03-14T01:00-05:00', '2027-03-14T07:00-04:00')]);

    expect(await app.listNights()).toMatchObject([{ endUtcOffsetMin: -240 }]);
  });

  it('keeps the wake date and offsets of a night that is recomputed after travel', async () => {
    const { app } = await recordSamples([createSleepSample('core', '23:00', '03:00')]);
    app.phone.clock.timeZone = { id: 'Pacific/Honolulu', getUtcOffsetMin: () => -600 };

    await app.deliverSamples([createSleepSample('rem', '03:00', '04:00')]);

    expect(await app.listNights()).toMatchObject([
      { asleepMin: 300, wakeDate: '2027-01-11', startUtcOffsetMin: -300, endUtcOffsetMin: -300 },
    ]);
  });
});
