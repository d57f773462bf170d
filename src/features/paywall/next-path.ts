/** One leading slash, so that neither a URL nor `//host` can leave the app. */
const APP_PATH_PATTERN = /^\/(?!\/|paywall\b)[\w/-]*(\?[\w=&%.-]*)?$/;

/** Any app or web page can set `next` through a deep link. */
export function parseNextPath(next: string | string[] | undefined): string | null {
  return typeof next === 'string' && APP_PATH_PATTERN.test(next) ? next : null;
}
