import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
} from "react";
import { View } from "react-native";

import { DOUBLE_TAP_TIMEOUT_MS } from "./DoubleTapGuard";

const SetBlockingContext = createContext<((isBlocking: boolean) => void) | null>(null);

/**
 * Blocks touches on `children` briefly after a modal closes, so that the second tap of a double tap
 * cannot press the control that the modal covered.
 */
export function TapThroughGuard({ children }: { children: ReactNode }) {
  const [isBlocking, setIsBlocking] = useState(false);

  useEffect(() => {
    if (!isBlocking) return;
    const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isBlocking]);

  return (
    <SetBlockingContext value={setIsBlocking}>
      {children}
      {isBlocking && <View collapsable={false} className="absolute inset-0" />}
    </SetBlockingContext>
  );
}

export function useBlockTouchesOnUnmount(): void {
  const setIsBlocking = useContext(SetBlockingContext);
  if (!setIsBlocking) throw new Error("useBlockTouchesOnUnmount requires a TapThroughGuard");
  // A layout effect renders the blocking view in the same frame as the unmount.
  useLayoutEffect(() => () => setIsBlocking(true), [setIsBlocking]);
}
