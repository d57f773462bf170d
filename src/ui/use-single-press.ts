import { useRef, useState } from 'react';

/** May return a promise, which must not reject: see `useRunAction`. */
export type PressHandler = () => unknown;

/** Ignores further presses until the promise that `onPress` returned has settled. */
export function useSinglePress(onPress: PressHandler | undefined): {
  isPending: boolean;
  handlePress: () => void;
} {
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before the state has rendered.
  const isPendingRef = useRef(false);

  const updatePending = (value: boolean): void => {
    isPendingRef.current = value;
    setIsPending(value);
  };

  const handlePress = (): void => {
    if (isPendingRef.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    void result.finally(() => updatePending(false));
  };

  return { isPending, handlePress };
}
