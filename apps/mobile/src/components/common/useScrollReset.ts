import { type RefObject, useEffect, useRef } from "react";
import type { ScrollView } from "react-native";

/** Returns the ref of a scroll view that returns to its top whenever `contentKey` changes. */
export function useScrollReset(contentKey: string | undefined): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (contentKey !== undefined) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  return scrollViewRef;
}
