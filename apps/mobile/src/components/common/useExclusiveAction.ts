import { useRef } from "react";

/**
 * Wraps a mutation's `mutateAsync` so that calls are ignored until the running one settles. A second
 * tap can arrive before the render that disables a control. The mutation's state holds any error.
 */
export function useExclusiveAction<Input>(
  mutateAsync: (input: Input) => Promise<unknown>,
): (input: Input) => Promise<void> {
  const isRunning = useRef(false);

  return async (input) => {
    if (isRunning.current) return;
    isRunning.current = true;
    await mutateAsync(input).catch(() => undefined);
    isRunning.current = false;
  };
}
