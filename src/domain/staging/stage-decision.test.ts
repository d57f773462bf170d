import { decideStage } from './stage-decision';

const NO_EVIDENCE = { awake: 0, rem: 0, core: 0, deep: 0 };
const IN_CORE = { stage: 'core', evidence: NO_EVIDENCE, recentChangeCount: 0 };
const DEEP_LEADS = { awake: 0, rem: 0, core: 0.35, deep: 0.65 };
const CORE_LEADS = { awake: 0, rem: 0, core: 0.65, deep: 0.35 };

function decideEpochs(initial, epochs) {
  return epochs.reduce(
    (decision, probabilities) => decideStage(decision, probabilities, 1),
    initial,
  );
}

describe('decideStage', () => {
  it('starts with the most probable stage', () => {
    expect(decideStage(null, DEEP_LEADS, 1).stage).toBe('deep');
  });

  it('keeps the stage while the lead alternates', () => {
    const epochs = Array(10).fill([CORE_LEADS, DEEP_LEADS]).flat();

    expect(decideEpochs(IN_CORE, epochs).stage).toBe('core');
  });

  it('changes the stage after a sustained lead', () => {
    expect(decideEpochs(IN_CORE, Array(4).fill(DEEP_LEADS)).stage).toBe('deep');
  });

  it('needs a longer lead after many recent changes', () => {
    const unsettled = { ...IN_CORE, recentChangeCount: 9 };

    expect(decideEpochs(unsettled, Array(4).fill(DEEP_LEADS)).stage).toBe('core');
  });

  it('returns to core after a short lead, whatever changed before', () => {
    const inDeep = { stage: 'deep', evidence: NO_EVIDENCE, recentChangeCount: 9 };

    expect(decideEpochs(inDeep, [CORE_LEADS, CORE_LEADS]).stage).toBe('core');
  });

  it('weights a reading by the epochs that it stands for', () => {
    expect(decideStage(IN_CORE, DEEP_LEADS, 10).stage).toBe('deep');
  });
});
