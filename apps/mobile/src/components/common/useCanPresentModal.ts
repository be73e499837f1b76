import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

/** Outlasts the native transition, whose end iOS does not report to the screen under a modal one. */
const TRANSITION_DURATION_MS = 600;

/**
 * For a dialog that opens without a tap. A screen regains focus while the modal screen above it is
 * still closing, and iOS drops a modal that is presented then.
 */
export function useCanPresentModal(): boolean {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);

  useEffect(() => {
    const timeout = setTimeout(() => setWasFocused(isFocused), TRANSITION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isFocused]);

  return isFocused && wasFocused;
}
