import { dequal } from 'dequal';
import type { StoreApi } from 'zustand/vanilla';

/** Calls `listener` when one of the `fields` of `store` changes by deep comparison. */
export function subscribeToFields<State>(
  store: Pick<StoreApi<State>, 'subscribe'>,
  fields: readonly (keyof State)[],
  listener: () => void,
): void {
  store.subscribe((state, previousState) => {
    if (fields.some((field) => !dequal(state[field], previousState[field]))) listener();
  });
}
