import { useMutation } from "@tanstack/react-query";
import { type RefObject, useRef } from "react";
import type { View } from "react-native";

import { useServices } from "../../services/ServicesContext";
import { useExclusiveAction } from "../common";
import { IMAGE_SIZE } from "./imageSize";

type ShareImageState = {
  imageRef: RefObject<View | null>;
  shareImage(fileName: string): void;
  isSharing: boolean;
  hasFailed: boolean;
};

export function useShareImage(): ShareImageState {
  const { captureImage, shareSheet } = useServices();
  const imageRef = useRef<View>(null);
  const { mutateAsync, isPending, isError } = useMutation({
    async mutationFn(fileName: string) {
      if (!imageRef.current) throw new Error("imageRef must be attached to a mounted view");
      const uri = await captureImage(imageRef.current, IMAGE_SIZE);
      await shareSheet.shareImage({ fileName, uri });
    },
    meta: { hasOwnErrorMessage: true },
  });
  const shareImage = useExclusiveAction(mutateAsync);

  return { imageRef, shareImage, isSharing: isPending, hasFailed: isError };
}
