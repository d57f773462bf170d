import type { Recipe, TriggerStage } from './recipe';
import { listRecipeTasks } from './recipe-tasks';
import type { DeviceTask } from './select-recipe-actions';
import type { Device, DeviceCatalog, DeviceRole } from '../devices/device';
import { type DeviceNoun, getDeviceNoun, getDisplayRole } from '../devices/device-noun';
import { findLevelControl } from '../devices/device-state';
import type { Formatter } from '../format/formatter';
import { formatPercent } from '../format/text-format';

export interface SentencePart {
  text: string;
  /** What the part names, which decides its color. `null` for the words in between. */
  subject: TriggerStage | DeviceRole | null;
}

/** The words around a device's noun, as in "run … at 40%". */
interface Wording {
  verb: string;
  target: string;
}

interface Clause extends Wording {
  role: DeviceRole;
  noun: DeviceNoun;
}

const TRIGGER_PHRASES: Record<TriggerStage, { prefix: string; text: string }> = {
  asleep_onset: { prefix: 'When I ', text: 'fall asleep' },
  core: { prefix: 'In ', text: 'core sleep' },
  deep: { prefix: 'In ', text: 'deep sleep' },
  rem: { prefix: 'In ', text: 'REM' },
  awake: { prefix: 'If I’m ', text: 'awake' },
  wake_window: { prefix: 'In my ', text: 'wake window' },
};

/** The parts of a sentence such as "In deep sleep, run the fan at 40%." */
export function describeRecipe(
  recipe: Recipe,
  catalog: DeviceCatalog,
  formatter: Formatter,
): SentencePart[] {
  return composeSentence(recipe.triggerStage, listClauses(recipe, catalog, formatter));
}

export function composeSentence(
  triggerStage: TriggerStage,
  clauses: readonly Clause[],
): SentencePart[] {
  const trigger = TRIGGER_PHRASES[triggerStage];
  const hasSharedVerb = new Set(clauses.map((clause) => clause.verb)).size === 1;

  const clauseParts = clauses.flatMap(({ verb, target, role, noun }, index) => {
    const separator = index > 0 && index === clauses.length - 1 ? ' and' : ',';
    const words = [separator, index > 0 && hasSharedVerb ? null : verb, noun.article];
    return [
      { text: `${words.filter(Boolean).join(' ')} `, subject: null },
      { text: `${noun.text} ${target}`, subject: role },
    ];
  });

  return [
    { text: trigger.prefix, subject: null },
    { text: trigger.text, subject: triggerStage },
    ...clauseParts,
    { text: '.', subject: null },
  ];
}

/** Devices with the same role and wording share a clause. */
function listClauses(recipe: Recipe, catalog: DeviceCatalog, formatter: Formatter): Clause[] {
  const groups = new Map<string, Omit<Clause, 'noun'> & { devices: Device[] }>();
  for (const task of listRecipeTasks(recipe, catalog)) {
    const role = getDisplayRole(task.device);
    const wording = getWording(task, recipe, formatter);
    const key = `${role}/${wording.target}`;
    const group = groups.get(key) ?? { ...wording, role, devices: [] };
    groups.set(key, { ...group, devices: [...group.devices, task.device] });
  }
  return [...groups.values()].map(({ devices, ...clause }) => ({
    ...clause,
    noun: getDeviceNoun(devices, clause.role, catalog),
  }));
}

/** No verb implies a direction, such as "cool" or "dim": the starting value is unknown. */
function getWording(
  { device, command: { power, value } }: DeviceTask,
  { triggerStage, transitionSec }: Recipe,
  formatter: Formatter,
): Wording {
  const role = getDisplayRole(device);
  if (power === 'off') {
    const isGradual = role === 'light' && transitionSec > 0 && findLevelControl(device) !== null;
    return { verb: isGradual ? 'fade' : 'turn', target: 'off' };
  }
  if (value === null) return { verb: 'turn', target: 'on' };
  if (role === 'thermostat') {
    return { verb: 'bring', target: `to ${formatter.formatDegrees(value)}` };
  }

  const percent = formatPercent(value);
  if (role === 'fan') return { verb: 'run', target: `at ${percent}` };
  if (power === 'keep') return { verb: 'set', target: `to ${percent}` };
  return triggerStage === 'wake_window'
    ? { verb: 'bring', target: `to ${percent}` }
    : { verb: 'turn', target: `on at ${percent}` };
}
