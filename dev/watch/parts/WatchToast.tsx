import { CurrentToastContext, FadeIn, Text } from "@shotstone/mobile/src/components/common";
import { useContext } from "react";
import { View } from "react-native";

export function WatchToast() {
  const toast = useContext(CurrentToastContext);

  if (!toast) return null;
  return (
    <View className="pointer-events-none absolute top-[76px] right-4 left-4 items-center">
      <FadeIn key={toast.message} offsetY={6}>
        <View
          className={`rounded-card px-3 py-1 ${toast.tone === "error" ? "bg-danger" : "bg-accent"}`}
        >
          <Text size={15} weight="semibold" color="onPrimary" className="text-center">
            {toast.message}
          </Text>
        </View>
      </FadeIn>
    </View>
  );
}
