import { View } from "react-native";
import { G } from "react-native-svg";

import { HouseDrawing } from "./HouseDrawing";
import { StoneShape } from "./StoneShape";

/** The house with a stone biting the button. */
export function HouseIllustration({ size = 192 }: { size?: number }) {
  return (
    <View style={{ width: size }}>
      <HouseDrawing>
        <G transform="translate(1.35 -1.1) scale(0.135)">
          <StoneShape />
        </G>
      </HouseDrawing>
    </View>
  );
}
