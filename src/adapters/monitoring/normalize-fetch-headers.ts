/**
 * Rollbar passes `Content-Length` to the global `fetch` as a number. The Fetch standard converts it
 * to a string, but Expo's `fetch` rejects the request in Swift, which would drop every report.
 */
export function normalizeFetchHeaders(): void {
  const expoFetch = globalThis.fetch;
  globalThis.fetch = (input, init) =>
    expoFetch(input, init?.headers ? { ...init, headers: new Headers(init.headers) } : init);
}
