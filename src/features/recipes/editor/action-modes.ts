import type { Device } from '../../../domain/devices/device';
import { listDeviceAttributes } from '../../../domain/recipes/action-problems';
import type { TriggerStage } from '../../../domain/recipes/recipe';
import {
  type ActionDraft,
  createActionDraft,
  type ValueFormat,
} from '../../../domain/recipes/recipe-draft';
import { ATTRIBUTE_LABELS, type ValueAttribute } from '../../../domain/recipes/recipe-schema';

/** What a row does. The user chooses on and off separately, so `power` has two modes. */
export type ActionMode = ValueAttribute | 'turnOn' | 'turnOff';

export function getActionMode({ attribute, isOn }: ActionDraft): ActionMode {
  if (attribute !== 'power') return attribute;
  return isOn ? 'turnOn' : 'turnOff';
}

export function listActionModes(device: Device): ActionMode[] {
  return listDeviceAttributes(device).flatMap<ActionMode>((attribute) =>
    attribute === 'power' ? ['turnOn', 'turnOff'] : attribute,
  );
}

/** Keeps the typed level, and fills in the default for a row that never had one. */
export function changeActionMode(
  row: ActionDraft,
  mode: ActionMode,
  device: Device,
  format: ValueFormat,
): ActionDraft {
  const attribute = mode === 'turnOn' || mode === 'turnOff' ? 'power' : mode;
  const defaultRow = createActionDraft(device, format, attribute);
  return {
    ...defaultRow,
    isOn: mode !== 'turnOff',
    valueText: row.valueText || defaultRow.valueText,
  };
}

/** Keeps the mode and the typed value if `device` has that mode. */
export function changeActionDevice(
  row: ActionDraft,
  device: Device,
  format: ValueFormat,
): ActionDraft {
  const mode = getActionMode(row);
  return listActionModes(device).includes(mode)
    ? changeActionMode(row, mode, device, format)
    : createActionDraft(device, format);
}

/** The row's subtitle. `valueAttribute` is what its text field sets. */
export function describeAction(
  row: ActionDraft,
  valueAttribute: ValueAttribute | null,
  trigger: TriggerStage,
): string {
  if (row.attribute === 'power' && valueAttribute) return 'Turn on at';
  const isConditional = row.attribute === 'brightness' && trigger !== 'wake_window';
  return isConditional ? 'Brightness, if it’s on' : ATTRIBUTE_LABELS[row.attribute];
}
