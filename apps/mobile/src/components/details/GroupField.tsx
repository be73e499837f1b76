import type { GameDetails } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";

import type { GameGroupType } from "../../queries/gameGroupQueries";
import { type Option, SelectField } from "../common";
import { GROUP_ICONS } from "../seasons/groupIcons";
import { NewGroupButton } from "../seasons/NewGroupButton";
import type { NewGroupCallbacks } from "./NewGroupSheet";

type GroupFieldProps = {
  type: GameGroupType;
  options: Option<string>[];
  renderNewGroupSheet: (callbacks: NewGroupCallbacks) => ReactNode;
};

/** Chooses the game's season or league, or creates one without leaving the form. */
export function GroupField({ type, options, renderNewGroupSheet }: GroupFieldProps) {
  const { t } = useTranslation("seasons");
  const { field } = useController<GameDetails>({ name: `${type}Id` });
  const [isCreating, setIsCreating] = useState(false);

  function selectGroup(id: string | null): void {
    field.onChange(id);
    // Marks the field as touched.
    field.onBlur();
  }

  return (
    <>
      <SelectField
        label={t(`${type}.label`)}
        icon={GROUP_ICONS[type]}
        options={options}
        noneLabel={t(`${type}.none`)}
        value={field.value}
        trailing={
          <NewGroupButton type={type} onPress={() => setIsCreating(true)} className="pr-4" />
        }
        onChange={selectGroup}
      />
      {isCreating &&
        renderNewGroupSheet({ onCreated: selectGroup, onClose: () => setIsCreating(false) })}
    </>
  );
}
