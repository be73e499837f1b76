import { useTranslation } from "@shotstone/i18n";
import EyeOff from "lucide-react-native/icons/eye-off";
import ShareIcon from "lucide-react-native/icons/share";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import User from "lucide-react-native/icons/user";

import { usePreference } from "../../queries/usePreference";
import { Banner, Button, ListGroup, Screen, SwitchRow, Text } from "../common";
import { AddNamePrompt } from "./AddNamePrompt";
import { ImagePreview } from "./ImagePreview";
import { buildImageContent, type ShareSubject } from "./imageContent";
import { ShareFallback } from "./ShareFallback";
import { useShareImage } from "./useShareImage";

export function ShareComposer({ subject }: { subject: ShareSubject }) {
  const { t } = useTranslation(["share", "game", "common"]);
  const { value: isOpponentHidden, setValue: setOpponentHidden } =
    usePreference("isOpponentHidden");
  const { value: isPlayerNameHidden, setValue: setPlayerNameHidden } =
    usePreference("isPlayerNameHidden");
  const { imageRef, shareImage, isSharing, hasFailed } = useShareImage();

  // Waiting for both stored values keeps a hidden name out of the first frame.
  if (isOpponentHidden === undefined || isPlayerNameHidden === undefined) return <ShareFallback />;

  const content = buildImageContent(t, subject, { isOpponentHidden, isPlayerNameHidden });
  return (
    <Screen
      footer={
        <>
          {hasFailed && <Banner tone="danger" icon={TriangleAlert} message={t("failure")} />}
          <Button
            icon={ShareIcon}
            label={t("common:actions.share")}
            isLoading={isSharing}
            onPress={() => shareImage(content.fileName)}
          />
        </>
      }
    >
      <ImagePreview content={content} imageRef={imageRef} />
      <ListGroup>
        {content.type === "game" && (
          <SwitchRow
            icon={EyeOff}
            title={t("hideOpponent")}
            value={isOpponentHidden}
            onChange={setOpponentHidden}
            isDisabled={isSharing}
          />
        )}
        <SwitchRow
          icon={User}
          title={t("hidePlayerName")}
          value={isPlayerNameHidden}
          onChange={setPlayerNameHidden}
          isDisabled={isSharing}
        />
      </ListGroup>
      {!isPlayerNameHidden && <AddNamePrompt />}
      <Text variant="caption" className="text-center">
        {t("privacy")}
      </Text>
    </Screen>
  );
}
