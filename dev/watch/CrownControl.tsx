import { IconButton, ListRow } from "@shotstone/mobile/src/components/common";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { useButtonScale } from "./settings/useButtonScale";

export function CrownControl() {
  const { label, canDecrease, canIncrease, stepScale } = useButtonScale();

  return (
    <ListRow
      title="Crown"
      value={label}
      trailing={
        <View className="-mr-2 flex-row">
          <IconButton
            icon={Minus}
            label="Turn the crown down"
            isDisabled={!canDecrease}
            onPress={() => stepScale(-1)}
          />
          <IconButton
            icon={Plus}
            label="Turn the crown up"
            isDisabled={!canIncrease}
            onPress={() => stepScale(1)}
          />
        </View>
      }
    />
  );
}
