/** On an iPhone, Skia is linked into the app. */
export function loadSkia(): Promise<void> {
  return Promise.resolve();
}
