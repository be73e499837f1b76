import { Text } from "@shotstone/mobile/src/components/common";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";

import { WatchButton } from "../parts/WatchButton";
import { WatchButtonRow } from "../parts/WatchButtonRow";
import { WatchPage } from "../parts/WatchPage";
import { useButtonScale } from "./useButtonScale";

export function ButtonScalePage({ onBack }: { onBack: () => void }) {
  const { scale, label, canDecrease, canIncrease, stepScale } = useButtonScale();

  return (
    <WatchPage title="Button size" onBack={onBack}>
      <Text variant="title" className="pb-1 text-center">
        {label}
      </Text>
      <WatchButtonRow flex={2}>
        <WatchButton
          icon={Minus}
          label="Smaller"
          size={17 * scale}
          isDisabled={!canDecrease}
          onPress={() => stepScale(-1)}
        />
        <WatchButton
          icon={Plus}
          label="Larger"
          size={17 * scale}
          isDisabled={!canIncrease}
          onPress={() => stepScale(1)}
        />
      </WatchButtonRow>
      <WatchButton variant="primary" label="OK" onPress={onBack} />
    </WatchPage>
  );
}
