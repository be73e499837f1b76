import { countGames } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";

import {
  type GameGroupType,
  useDeleteGroup,
  useGroupResults,
} from "../../queries/gameGroupQueries";
import { Button, ConfirmDialog, useExclusiveAction, useShowToast } from "../common";

type DeleteGroupButtonProps = {
  type: GameGroupType;
  groupId: string;
  name: string;
  onDeleted: () => void;
};

export function DeleteGroupButton({ type, groupId, name, onDeleted }: DeleteGroupButtonProps) {
  const { t } = useTranslation(["seasons", "common"]);
  const showToast = useShowToast();
  const deleteGroup = useDeleteGroup(type);
  const results = useGroupResults().data?.[groupId];
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmDelete = useExclusiveAction<void>(async () => {
    await deleteGroup.mutateAsync(groupId);
    setIsConfirming(false);
    showToast(t(`${type}.deleted`));
    onDeleted();
  });

  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label={t(`${type}.delete`)}
        onPress={() => setIsConfirming(true)}
        className="mt-5"
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t("deleteTitle", { name })}
        message={
          results ? t(`${type}.gamesKept`, { count: countGames(results) }) : t("allGamesKept")
        }
        confirmLabel={t("common:actions.delete")}
        isLoading={deleteGroup.isPending}
        onCancel={() => setIsConfirming(false)}
        onConfirm={confirmDelete}
      />
    </>
  );
}
