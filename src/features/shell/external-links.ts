import { type NativeIntent, router } from 'expo-router';

import { MODAL_ROUTES } from './routes';

/** A widget's URL is this prefix followed by a path, so it has no host. */
const URL_PREFIX = 'sleephome://';

/**
 * Opens the path of a widget or a notification. `router.navigate` alone would stack a second set of
 * tabs on the open screens, and iOS would present any screen above an open sheet as another sheet.
 */
export function openExternalPath(path: string): void {
  const isModal = MODAL_ROUTES.includes(path.slice(1));
  if (!isModal && router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

/** Expo Router calls it with each URL that opens the app, and ignores the URL on `null`. */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path: url, initial }) => {
  if (initial || !url.startsWith(`${URL_PREFIX}/`)) return url;
  openExternalPath(url.slice(URL_PREFIX.length));
  return null;
};
