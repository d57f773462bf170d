import { ALARM_STATES } from './alarm';
import { BEDSIDE_STATES } from './bedside';
import { DEVICE_STATES } from './devices';
import { HISTORY_STATES } from './history';
import { NIGHT_SUMMARY_STATES } from './night-summary';
import { ONBOARDING_STATES } from './onboarding';
import { PAYWALL_STATES } from './paywall';
import { RECIPE_EDITOR_STATES } from './recipe-editor';
import { RECIPE_STATES } from './recipes';
import { REPORT_STATES } from './reports';
import type { StateSequence } from './screen-state';
import { SETTINGS_STATES } from './settings';
import { SHELL_STATES } from './shell';
import { SOUND_STATES } from './sounds';
import { TONIGHT_STATES } from './tonight';

export const STATE_CATALOG: readonly StateSequence[] = [
  ...NIGHT_SUMMARY_STATES,
  ...ONBOARDING_STATES,
  ...TONIGHT_STATES,
  ...BEDSIDE_STATES,
  ...ALARM_STATES,
  ...DEVICE_STATES,
  ...RECIPE_STATES,
  ...RECIPE_EDITOR_STATES,
  ...HISTORY_STATES,
  ...REPORT_STATES,
  ...SETTINGS_STATES,
  ...PAYWALL_STATES,
  ...SOUND_STATES,
  ...SHELL_STATES,
];
