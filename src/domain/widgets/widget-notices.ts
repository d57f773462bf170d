import type { WidgetNotice } from './widget-snapshot';
import { SUBSCRIPTION_NAME } from '../subscription/subscription-description';

/** Opens the newest night, whose id is unknown until the app has read the health store. */
export const LAST_NIGHT_PATH = '/last-night';

export const WIDGET_NOTICES = {
  locked: {
    symbolName: 'lock',
    title: SUBSCRIPTION_NAME,
    shortTitle: 'Plus',
    message: 'Subscribe to see your sleep here.',
    path: '/paywall',
  },
  noNights: {
    symbolName: 'moon.stars',
    title: 'No nights yet',
    shortTitle: 'No data',
    message: 'Wear your watch to bed tonight.',
    path: '/',
  },
  processing: {
    symbolName: 'applewatch',
    title: 'Almost ready',
    shortTitle: 'Waiting',
    message: 'Waiting for your watch.',
    path: LAST_NIGHT_PATH,
  },
  unscored: {
    symbolName: 'moon.zzz',
    title: 'No score',
    shortTitle: 'No score',
    message: 'Too little sleep was recorded.',
    path: LAST_NIGHT_PATH,
  },
  newNight: {
    symbolName: 'sunrise',
    title: 'Night ready',
    shortTitle: 'Ready',
    message: 'Open Sleep Home on iPhone to see it.',
    path: LAST_NIGHT_PATH,
  },
  alarmOff: {
    symbolName: 'alarm',
    title: 'No alarm',
    shortTitle: 'Off',
    message: 'Set one to wake in light sleep.',
    path: '/alarm',
  },
  outdated: {
    symbolName: 'arrow.clockwise',
    title: 'Out of date',
    shortTitle: 'Update',
    message: 'Open Sleep Home on iPhone.',
    path: '/',
  },
} satisfies Record<string, WidgetNotice>;
