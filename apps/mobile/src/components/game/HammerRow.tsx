import type { HammerFigures, Ratio } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import Info from "lucide-react-native/icons/info";
import { useState } from "react";
import { Pressable, View } from "react-native";

import { FadeIn, Icon, Text } from "../common";

type FigureText = { value: string; detail?: string };

function joinFigureText({ value, detail }: FigureText): string {
  return detail ? `${value} (${detail})` : value;
}

function FigureValue({ value, detail, className }: FigureText & { className: string }) {
  return (
    <View className={`min-w-14 ${className}`}>
      <Text variant="heading" weight="bold">
        {value}
      </Text>
      {detail !== undefined && <Text variant="caption">{detail}</Text>}
    </View>
  );
}

type HammerRowProps = { name: keyof HammerFigures; us: Ratio | number; them: Ratio | number };

/** One figure for both teams. Pressing it toggles the figure's explanation. */
export function HammerRow({ name, us, them }: HammerRowProps) {
  const { t } = useTranslation("game");
  const { formatNumber, formatPercent } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);

  function formatFigure(figure: Ratio | number): FigureText {
    if (typeof figure === "number") return { value: formatNumber(figure) };
    return {
      value: formatPercent(figure.percent),
      detail: t("hammer.ratio", { value: figure.count, total: figure.total }),
    };
  }

  const label = t(`hammer.figures.${name}`);
  const usText = formatFigure(us);
  const themText = formatFigure(them);

  return (
    <View className="border-border border-t">
      <Pressable
        role="button"
        aria-label={t("hammer.rowLabel", {
          figure: label,
          us: joinFigureText(usText),
          them: joinFigureText(themText),
        })}
        aria-expanded={isExpanded}
        accessibilityHint={t("hammer.hint")}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-[54px] flex-row items-center gap-1 py-1.5 active:opacity-60"
      >
        <FigureValue {...usText} className="items-start" />
        <View className="flex-1 flex-row items-center justify-center gap-1">
          <Text variant="secondary" className="shrink text-center">
            {label}
          </Text>
          <Icon icon={Info} size={13} color={isExpanded ? "accent" : "textMuted"} />
        </View>
        <FigureValue {...themText} className="items-end" />
      </Pressable>
      {isExpanded && (
        <FadeIn>
          <View className="mb-3 rounded-tile bg-surface-secondary px-3 py-2.5">
            <Text variant="secondary">{t(`hammer.explanations.${name}`)}</Text>
          </View>
        </FadeIn>
      )}
    </View>
  );
}
