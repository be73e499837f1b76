import type { ShotInput } from "@shotstone/domain";
import { DoubleTapGuard } from "@shotstone/mobile/src/components/common";
import { useShotEntry } from "@shotstone/mobile/src/components/scoring/useShotEntry";

import { ShotChoiceRows } from "../game/ShotChoiceRows";
import { WatchPage } from "../parts/WatchPage";

type ShotEntryPageProps = { title: string; onSave: (shot: ShotInput) => void; onBack: () => void };

/** The three taps, for a correction. */
export function ShotEntryPage({ title, onSave, onBack }: ShotEntryPageProps) {
  const shotEntry = useShotEntry(onSave);
  const { step } = shotEntry.draft;

  return (
    <WatchPage title={title} onBack={step === "call" ? onBack : shotEntry.undoTap}>
      <DoubleTapGuard contentKey={step} className="flex-1 gap-[5px]">
        <ShotChoiceRows shotEntry={shotEntry} />
      </DoubleTapGuard>
    </WatchPage>
  );
}
