import { DoubleTapGuard, Icon, Text } from "@shotstone/mobile/src/components/common";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";

type WatchPageProps = {
  title: string;
  message?: string;
  onBack?: () => void;
  children: ReactNode;
};

/** A title above content that fills the display, and scrolls if it is taller. */
export function WatchPage({ title, message, onBack, children }: WatchPageProps) {
  return (
    <DoubleTapGuard key={title} className="flex-1">
      <View className="min-h-10 flex-row items-center">
        {onBack && (
          <Pressable
            role="button"
            aria-label="Back"
            hitSlop={8}
            onPress={() => onBack()}
            className="h-10 w-8 items-end justify-center active:opacity-60"
          >
            <Icon icon={ChevronLeft} size={22} />
          </Pressable>
        )}
        <Text
          role="heading"
          size={17}
          weight="semibold"
          color="accent"
          className={`flex-1 py-1.5 text-center ${onBack ? "pr-5" : "px-3"}`}
        >
          {title}
        </Text>
      </View>
      <ScrollView
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        className="rounded-t-[18px] rounded-b-[36px]"
        contentContainerClassName="grow gap-[5px]"
      >
        {message !== undefined && (
          <Text color="textSecondary" className="px-1 pb-2 text-center">
            {message}
          </Text>
        )}
        {children}
      </ScrollView>
    </DoubleTapGuard>
  );
}
