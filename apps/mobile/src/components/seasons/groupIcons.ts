import Calendar from "lucide-react-native/icons/calendar";
import Trophy from "lucide-react-native/icons/trophy";

export const GROUP_ICONS = { season: Calendar, league: Trophy };
