import { WatchButton } from "../parts/WatchButton";
import { WatchPage } from "../parts/WatchPage";

export function SyncQuestionPage({ onAnswer }: { onAnswer: (shouldSync: boolean) => void }) {
  return (
    <WatchPage
      title="Sync with iCloud?"
      message="Games reach your phone through your own iCloud. Only you can see them."
    >
      <WatchButton variant="primary" label="Turn on sync" onPress={() => onAnswer(true)} />
      <WatchButton label="Not now" onPress={() => onAnswer(false)} />
    </WatchPage>
  );
}
