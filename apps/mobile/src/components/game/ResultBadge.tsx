import type { GameResult } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import Radio from "lucide-react-native/icons/radio";
import { View } from "react-native";

import { Icon, Text } from "../common";

const CLASS_NAMES = {
  win: "bg-win",
  loss: "bg-surface-secondary",
  tie: "border-2 border-border",
  live: "bg-danger-tint",
};

/** Decorative: the control around it speaks the result in full. */
export function ResultBadge({ result }: { result: GameResult | "live" }) {
  const { t } = useTranslation("game");
  return (
    <View
      aria-hidden
      className={`h-9 w-9 items-center justify-center rounded-full ${CLASS_NAMES[result]}`}
    >
      {result === "live" ? (
        <Icon icon={Radio} size={18} color="danger" />
      ) : (
        <Text
          size={15}
          weight="bold"
          color={result === "win" ? "onWin" : "textSecondary"}
          allowFontScaling={false}
        >
          {t(`resultInitial.${result}`)}
        </Text>
      )}
    </View>
  );
}
