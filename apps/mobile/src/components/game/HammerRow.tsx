import type { HammerFigures, Ratio, Side } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import Info from "lucide-react-native/icons/info";
import { useState } from "react";
import { Pressable, View } from "react-native";

import { FadeIn, Icon, Text } from "../common";

type FigureValueProps = { label: string; side: Side; figure: Ratio | number };

function FigureValue({ label, side, figure }: FigureValueProps) {
  const { t } = useTranslation("game");
  const { formatNumber, formatPercent } = useFormatters();
  const isCount = typeof figure === "number";
  const value = isCount ? formatNumber(figure) : formatPercent(figure.percent);
  const ratio = isCount ? null : t("hammer.ratio", { value: figure.count, total: figure.total });
  const spokenLabel = t("hammer.valueLabel", {
    figure: label,
    side: t(`side.${side}`),
    value: ratio ? `${value} (${ratio})` : value,
  });

  return (
    <View
      accessible
      role="img"
      aria-label={spokenLabel}
      className={`min-w-14 max-w-[28%] justify-center py-1.5 ${side === "us" ? "items-start" : "items-end"}`}
    >
      <Text variant="heading" weight="bold">
        {value}
      </Text>
      {ratio !== null && (
        <Text variant="caption" className={side === "us" ? "" : "text-right"}>
          {ratio}
        </Text>
      )}
    </View>
  );
}

type HammerRowProps = { name: keyof HammerFigures; us: Ratio | number; them: Ratio | number };

/** One figure for both teams. Pressing its name toggles its explanation. */
export function HammerRow({ name, us, them }: HammerRowProps) {
  const { t } = useTranslation("game");
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t(`hammer.figures.${name}`);

  return (
    <View className="border-border border-t">
      <View className="min-h-[54px] flex-row gap-1">
        <FigureValue label={label} side="us" figure={us} />
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          accessibilityHint={t("hammer.hint")}
          onPress={() => setIsExpanded(!isExpanded)}
          className="flex-1 flex-row items-center justify-center gap-1 active:opacity-60"
        >
          <Text variant="secondary" className="shrink text-center">
            {label}
          </Text>
          <Icon icon={Info} size={13} color={isExpanded ? "accent" : "textMuted"} />
        </Pressable>
        <FigureValue label={label} side="them" figure={them} />
      </View>
      {isExpanded && (
        <FadeIn>
          <View className="mt-1 mb-3 rounded-tile bg-surface-secondary px-3 py-2.5">
            <Text variant="secondary">{t(`hammer.explanations.${name}`)}</Text>
          </View>
        </FadeIn>
      )}
    </View>
  );
}
