import { countGames } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import ShareIcon from "lucide-react-native/icons/share";

import type { TabScreenProps } from "../../navigation/routes";
import { ErrorState, IconButton, Screen, Skeleton } from "../common";
import { SyncBanner } from "../game";
import { CardFilters } from "./CardFilters";
import { CardSections } from "./CardSections";
import { EmptyCard } from "./EmptyCard";
import { useCardScreen } from "./useCardScreen";

export function CardScreen(props: TabScreenProps<"Card">) {
  const { t } = useTranslation(["card", "common"]);
  const { card, isError, retryLoad, changeFilter, openShare } = useCardScreen(props);
  const title = t("common:tabs.Card");

  if (!card) {
    return (
      <Screen title={title} width="wide">
        {isError ? <ErrorState onRetry={retryLoad} /> : <Skeleton heights={[36, 460, 130]} />}
      </Screen>
    );
  }

  const hasGames = countGames(card.counts) > 0;
  return (
    <Screen
      title={title}
      width="wide"
      trailing={hasGames && <IconButton icon={ShareIcon} label={t("share")} onPress={openShare} />}
    >
      <SyncBanner />
      <CardFilters card={card} onChange={changeFilter} />
      {hasGames ? (
        <CardSections card={card} />
      ) : (
        <EmptyCard filter={card.filter} onChangeFilter={changeFilter} />
      )}
    </Screen>
  );
}
