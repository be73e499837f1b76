import { MAX_BUTTON_SCALE, MIN_BUTTON_SCALE } from "@shotstone/domain";
import { useWatchSettings } from "@shotstone/mobile/src/queries/profileQueries";

import { useStepButtonScale } from "../watchQueries";

type ButtonScale = {
  scale: number;
  /** For example "1.2×". */
  label: string;
  canDecrease: boolean;
  canIncrease: boolean;
  stepScale(direction: 1 | -1): void;
};

export function useButtonScale(): ButtonScale {
  const scale = useWatchSettings().data?.buttonScale ?? MIN_BUTTON_SCALE;
  const { mutate } = useStepButtonScale();

  return {
    scale,
    label: `${scale.toFixed(1)}×`,
    canDecrease: scale > MIN_BUTTON_SCALE,
    canIncrease: scale < MAX_BUTTON_SCALE,
    stepScale: mutate,
  };
}
