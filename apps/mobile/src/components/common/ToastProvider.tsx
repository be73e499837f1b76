import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

const TOAST_DURATIONS_MS = { info: 2500, error: 6000 };

type ToastTone = keyof typeof TOAST_DURATIONS_MS;
type ToastContent = { message: string; tone: ToastTone };
type ShowToast = (message: string, tone?: ToastTone) => void;

export const CurrentToastContext = createContext<ToastContent | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

/** Holds the current toast, which `Toast` displays. A new toast replaces the previous one. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = "info") => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error("useShowToast must be called inside a ToastProvider");
  return showToast;
}
