import { MAX_TEXT_LENGTH } from "@shotstone/domain";
import { TextField } from "@shotstone/mobile/src/components/common";
import { useState } from "react";

import { WatchButton } from "../parts/WatchButton";
import { WatchPage } from "../parts/WatchPage";
import { useUpdateDisplayName } from "../watchQueries";

export function NamePage({ initialName, onBack }: { initialName: string; onBack: () => void }) {
  const [name, setName] = useState(initialName);
  const { mutate } = useUpdateDisplayName();
  const isTooLong = name.trim().length > MAX_TEXT_LENGTH;

  return (
    <WatchPage title="Name" onBack={onBack}>
      <TextField
        label="Your name"
        value={name}
        error={isTooLong ? `A name can have up to ${MAX_TEXT_LENGTH} characters.` : undefined}
        onChangeText={setName}
      />
      <WatchButton
        variant="primary"
        label="Save"
        isDisabled={isTooLong}
        onPress={() => mutate(name, { onSuccess: onBack })}
        className="mt-auto h-[76px] rounded-[18px]"
      />
    </WatchPage>
  );
}
