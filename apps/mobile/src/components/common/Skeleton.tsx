import { useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { FadeIn } from "./FadeIn";

/** Placeholder cards of the given heights, shown while a screen loads. */
export function Skeleton({ heights }: { heights: number[] }) {
  const { t } = useTranslation();
  const blocks = heights.map((height, index) => ({ id: index, height }));

  return (
    <FadeIn>
      <View accessible role="progressbar" aria-label={t("loading")} className="gap-3">
        {blocks.map(({ id, height }) => (
          <View key={id} className="rounded-card bg-border opacity-60" style={{ height }} />
        ))}
      </View>
    </FadeIn>
  );
}
