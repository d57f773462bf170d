import { dequal } from 'dequal';

import type { PlannedScene, ScheduledScene } from './hub-scene';

const KEY_SUFFIX_LENGTH = 8;

/** The key ends the scene's name, which the user sees in the Home app. */
const KEY_PREFIXES: Record<PlannedScene['group'], string> = {
  asleep_onset: 'Asleep',
  core: 'Core',
  deep: 'Deep',
  rem: 'REM',
  wake_window: 'Wake',
  restore: 'Morning',
};

/** A scene with unchanged writes keeps its key, so that only its trigger has to move. */
export function assignSceneKeys(
  plannedScenes: readonly PlannedScene[],
  installedScenes: readonly ScheduledScene[],
  homeId: string,
  createId: () => string,
): ScheduledScene[] {
  const unusedScenes = new Set(installedScenes.filter((scene) => scene.homeId === homeId));
  return plannedScenes.map((scene) => {
    const match = [...unusedScenes].find(
      ({ group, writes }) => group === scene.group && dequal(writes, scene.writes),
    );
    if (match) unusedScenes.delete(match);
    const key =
      match?.key ?? KEY_PREFIXES[scene.group] + createId().slice(-KEY_SUFFIX_LENGTH).toUpperCase();
    return { ...scene, homeId, key };
  });
}
