import { useTranslation } from "@shotstone/i18n";
import Info from "lucide-react-native/icons/info";

import type { TabScreenProps } from "../../navigation/routes";
import { APP_VERSION } from "../about/appVersion";
import { DataRows } from "../backup/DataRows";
import { Columns, ListGroup, ListRow, Screen, SectionHeader, Text } from "../common";
import { PlayerRows } from "./PlayerRows";
import { SyncControls } from "./SyncControls";

export function SettingsScreen({ navigation }: TabScreenProps<"Settings">) {
  const { t } = useTranslation(["settings", "common"]);
  return (
    <Screen title={t("common:tabs.Settings")} width="wide">
      <Columns
        left={
          <>
            <SectionHeader title={t("sections.sync")} />
            <SyncControls />
            <SectionHeader title={t("sections.player")} />
            <PlayerRows />
          </>
        }
        right={
          <>
            <SectionHeader title={t("sections.data")} />
            <DataRows />
            <ListGroup>
              <ListRow
                icon={Info}
                title={t("about.title")}
                subtitle={t("about.description")}
                onPress={() => navigation.navigate("About")}
              />
            </ListGroup>
          </>
        }
      />
      <Text variant="caption" className="py-2 text-center">
        {t("footer", { version: APP_VERSION })}
      </Text>
    </Screen>
  );
}
