import { NightSignals } from './night-signals';

function createSignals({ heartRate = [], motion = [] }) {
  const signals = new NightSignals(0);
  signals.addReadings({ heartRate, motion });
  return signals;
}

describe('NightSignals', () => {
  it('assigns motion to the epoch that it ends', () => {
    const signals = createSignals({ motion: [{ at: 60_000, motionPeakG: 0.2 }] });

    expect(signals.getEpoch(1)?.motionPeakG).toBe(0.2);
  });

  it('keeps the larger of two motion readings in one epoch', () => {
    const motion = [
      { at: 1, motionPeakG: 0.2 },
      { at: 29_999, motionPeakG: 0.1 },
    ];

    expect(createSignals({ motion }).getEpoch(0)?.motionPeakG).toBe(0.2);
  });

  it('counts a reading once when two sources round its time into different epochs', () => {
    const heartRate = [
      { at: 30_000, bpm: 60 },
      { at: 30_001, bpm: 60 },
    ];

    expect(createSignals({ heartRate }).epochCount).toBe(1);
  });

  it('ignores readings from before the night', () => {
    expect(createSignals({ heartRate: [{ at: -1, bpm: 60 }] }).epochCount).toBe(0);
  });

  it('ignores a reading that is dated years ahead', () => {
    expect(createSignals({ motion: [{ at: 1e12, motionPeakG: 0.1 }] }).epochCount).toBe(0);
  });

  it.each([0, -60, 900, NaN])('ignores a heart rate of %d bpm', (bpm) => {
    expect(createSignals({ heartRate: [{ at: 1000, bpm }] }).epochCount).toBe(0);
  });
});
