import { useTranslation } from "@shotstone/i18n";
import { Circle, G, Rect } from "react-native-svg";

import { HOUSE_COLORS, useThemeColors } from "../../theme";
import { StoneShape } from "../game/StoneShape";
import { DrawingText } from "./DrawingText";

const STONE_POSITIONS = ["7 -6", "-21 12", "17 33"];

/** The SVG shapes of a phone that shows a live score above the house, 124 × 204 units from 0,0. */
export function PhoneDrawing() {
  const { t } = useTranslation("game");
  const colors = useThemeColors();

  return (
    <>
      <Rect width={124} height={204} rx={22} fill={colors.textMuted} />
      <Rect x={3} y={3} width={118} height={198} rx={19} fill={HOUSE_COLORS.ice} />
      <Rect x={48} y={8} width={28} height={7} rx={3.5} fill={colors.surface} />

      <Rect x={10} y={22} width={104} height={56} rx={13} fill={colors.surface} />
      <DrawingText text="5" x={28} y={62} fontSize={34} fill={colors.us} />
      <Rect x={44} y={43} width={36} height={14} rx={7} fill={colors.live} />
      <DrawingText
        text={t("result.live").toUpperCase()}
        x={62}
        y={52.7}
        fontSize={7.5}
        fill={colors.text}
      />
      <DrawingText text="3" x={96} y={62} fontSize={34} fill={colors.text} />

      <G transform="translate(62 138)">
        <Circle r={49} fill={HOUSE_COLORS.twelveFoot} />
        <Circle r={38} fill={HOUSE_COLORS.ice} />
        <Circle r={26} fill={HOUSE_COLORS.fourFoot} />
        <Circle r={13} fill={HOUSE_COLORS.ice} />
        {STONE_POSITIONS.map((position) => (
          <G key={position} transform={`translate(${position}) scale(0.85)`}>
            <StoneShape />
          </G>
        ))}
      </G>
    </>
  );
}
