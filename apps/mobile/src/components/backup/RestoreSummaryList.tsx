import type { RestoreSummary } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import Calendar from "lucide-react-native/icons/calendar";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trophy from "lucide-react-native/icons/trophy";
import Undo2 from "lucide-react-native/icons/undo-2";
import User from "lucide-react-native/icons/user";
import Watch from "lucide-react-native/icons/watch";

import { ListGroup, ListRow } from "../common";

const ROWS = [
  { name: "addedGames", icon: Plus },
  { name: "undeletedGames", icon: Undo2 },
  { name: "updatedGames", icon: Pencil },
  { name: "seasons", icon: Calendar },
  { name: "leagues", icon: Trophy },
  { name: "profiles", icon: User },
  { name: "watchSettings", icon: Watch },
] as const;

export function RestoreSummaryList({ summary }: { summary: RestoreSummary }) {
  const { t } = useTranslation("backup");
  return (
    <ListGroup>
      {ROWS.filter(({ name }) => summary[name] > 0).map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          iconColor="accent"
          title={t(`summary.${name}`, { count: summary[name] })}
        />
      ))}
    </ListGroup>
  );
}
