import { useWindowDimensions } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { ANIMATION_DURATION_MS } from "../../theme";

const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;
/** In points per second. A faster downward drag dismisses at any distance. */
const DISMISS_VELOCITY = 800;
const TIMING = { duration: ANIMATION_DURATION_MS };

type DragToDismiss = { gesture: PanGesture; offsetY: SharedValue<number> };

/** `offsetY` follows a downward drag, then animates off screen before `onDismiss`, or back to 0. */
export function useDragToDismiss(onDismiss: () => void): DragToDismiss {
  const windowHeight = useWindowDimensions().height;
  const offsetY = useSharedValue(0);

  function completeDismissal(): void {
    onDismiss();
    // onDismiss can leave the view mounted, for example to ask about unsaved changes.
    offsetY.set(withTiming(0, TIMING));
  }

  const gesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isReleased) => {
      if (isReleased && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)) {
        offsetY.set(withTiming(windowHeight, TIMING, () => scheduleOnRN(completeDismissal)));
      } else {
        offsetY.set(withTiming(0, TIMING));
      }
    });

  return { gesture, offsetY };
}
