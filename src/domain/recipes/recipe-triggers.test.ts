import { canRecipeFire, detectTriggers, INITIAL_TRIGGER_STATE } from './recipe-triggers';
import { createRecipe } from '../../../dev/testing/home-fixtures';
import { MINUTE_MS } from '../time/duration';

/** Observes one stage a minute, and returns each firing as `minute trigger`. */
function listFirings(source, stages) {
  let state = INITIAL_TRIGGER_STATE;
  let stageStartAt = 0;
  return stages.flatMap((stage, minute) => {
    const observedAt = minute * MINUTE_MS;
    if (stage !== state.stage) stageStartAt = observedAt;
    const detection = detectTriggers(state, { stage, source, observedAt, stageStartAt });
    state = detection.state;
    return detection.triggers.map((trigger) => `${minute} ${trigger}`);
  });
}

const repeatStage = (stage, count) => Array(count).fill(stage);

describe('detectTriggers', () => {
  it('fires a stage on entry and not while it lasts', () => {
    expect(listFirings('health', ['core', 'deep', 'deep', 'rem'])).toEqual([
      '0 asleep_onset',
      '0 core',
      '1 deep',
      '3 rem',
    ]);
  });

  it('fires onset only once', () => {
    expect(listFirings('health', ['core', 'awake', 'awake', 'core'])).toEqual([
      '0 asleep_onset',
      '0 core',
      '1 awake',
      '3 core',
    ]);
  });

  it('fires awake from a health sample, although no sleep was observed before it', () => {
    expect(listFirings('health', ['awake'])).toEqual(['0 awake']);
  });

  it('does not fire awake from estimates before onset', () => {
    expect(listFirings('estimate', repeatStage('awake', 10))).toEqual([]);
  });

  it('fires only onset for unspecified sleep', () => {
    expect(listFirings('health', ['asleepUnspecified'])).toEqual(['0 asleep_onset']);
  });

  it('fires onset once sleep estimates have held for 5 min, across stages', () => {
    const stages = ['core', 'awake', ...repeatStage('core', 3), ...repeatStage('deep', 5)];

    expect(listFirings('estimate', stages)).toEqual([
      '0 core',
      '2 core',
      '5 deep',
      '7 asleep_onset',
    ]);
  });

  it('fires awake once, when its estimate has held for 5 min', () => {
    const stages = [
      ...repeatStage('core', 6),
      ...repeatStage('awake', 4),
      'core',
      ...repeatStage('awake', 9),
    ];

    expect(listFirings('estimate', stages).filter((firing) => firing.endsWith('awake'))).toEqual([
      '16 awake',
    ]);
  });
});

describe('canRecipeFire', () => {
  it.each([
    [14.9, false],
    [15, true],
  ])('on a re-entry after %d min returns %s', (elapsedMin, expected) => {
    expect(
      canRecipeFire(
        createRecipe('deep', { 'lamp.power': 0, 'fan.fanSpeed': 40 }),
        0,
        elapsedMin * MINUTE_MS,
      ),
    ).toBe(expected);
  });

  it('exempts a recipe that only turns devices off from the cooldown', () => {
    expect(
      canRecipeFire(createRecipe('core', { 'lamp.brightness': 0, 'fan.power': 0 }), 0, MINUTE_MS),
    ).toBe(true);
  });

  it.each(['asleep_onset', 'wake_window'])('never repeats a %s recipe', (trigger) => {
    expect(canRecipeFire(createRecipe(trigger, { 'lamp.power': 0 }), 0, 60 * MINUTE_MS)).toBe(
      false,
    );
  });
});
