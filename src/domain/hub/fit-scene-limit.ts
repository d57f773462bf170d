import { mergeScenes, type PlannedScene } from './hub-scene';
import { calculateSum } from '../math/statistics';

/** A sunrise's minimum level and its power-on each need a scene of their own. */
const SUNRISE_LEAD_SCENE_COUNT = 2;
/** The sleeper sees the steps of a sunrise, so it keeps more of them than the other groups. */
const SUNRISE_WEIGHT = 3;

interface SceneGroup {
  leadScenes: PlannedScene[];
  rampScenes: PlannedScene[];
  rampSceneBudget: number;
  weight: number;
}

/** Merges neighboring steps until `sceneLimit` is met. Returns `null` if that is impossible. */
export function fitSceneLimit(
  scenes: readonly PlannedScene[],
  sceneLimit: number,
): PlannedScene[] | null {
  const groups = [...new Set(scenes.map((scene) => scene.group))].map((name) =>
    createGroup(scenes.filter((scene) => scene.group === name)),
  );
  const countScenes = (): number =>
    calculateSum(groups.map((group) => group.leadScenes.length + group.rampSceneBudget));
  while (countScenes() > sceneLimit) {
    const [largestGroup] = groups
      .filter((group) => group.rampSceneBudget > 1)
      .sort(
        (first, second) =>
          second.rampSceneBudget / second.weight - first.rampSceneBudget / first.weight,
      );
    if (!largestGroup) return null;
    largestGroup.rampSceneBudget -= 1;
  }
  return groups.flatMap((group) => [...group.leadScenes, ...mergeRampScenes(group)]);
}

function createGroup(scenes: readonly PlannedScene[]): SceneGroup {
  const isSunrise = scenes.some(({ writes }) =>
    writes.some((write) => write.characteristic === 'brightness'),
  );
  const leadCount = isSunrise ? SUNRISE_LEAD_SCENE_COUNT : 0;
  const rampScenes = scenes.slice(leadCount);
  return {
    leadScenes: scenes.slice(0, leadCount),
    rampScenes,
    rampSceneBudget: rampScenes.length,
    weight: isSunrise ? SUNRISE_WEIGHT : 1,
  };
}

function mergeRampScenes({ rampScenes, rampSceneBudget }: SceneGroup): PlannedScene[] {
  const getBoundary = (index: number): number =>
    Math.floor((index * rampScenes.length) / rampSceneBudget);
  return Array.from({ length: rampSceneBudget }, (_, index) => {
    const scene = rampScenes.slice(getBoundary(index), getBoundary(index + 1)).reduce(mergeScenes);
    const logEntries = scene.logEntries.map((entry) => ({
      ...entry,
      at: scene.fireAt,
      endAt: Math.max(entry.endAt, scene.fireAt),
    }));
    return { ...scene, logEntries };
  });
}
