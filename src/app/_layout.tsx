export { RootLayout as default } from '../features/shell/RootLayout';

/** Puts the tabs under a deep-linked route, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
