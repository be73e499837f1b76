import { useTranslation } from "@shotstone/i18n";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { GameGroupType } from "../../queries/gameGroupQueries";
import { Card, ListGroup, Text } from "../common";
import { NewGroupButton } from "./NewGroupButton";

type GroupSectionProps = { type: GameGroupType; onCreate: () => void; children: ReactNode[] };

export function GroupSection({ type, onCreate, children: rows }: GroupSectionProps) {
  const { t } = useTranslation("seasons");

  return (
    <View>
      <View className="flex-row items-center justify-between gap-3 px-1">
        <Text role="heading" variant="heading">
          {t(`${type}.section`)}
        </Text>
        <NewGroupButton type={type} onPress={onCreate} />
      </View>
      {rows.length > 0 ? (
        <ListGroup>{rows}</ListGroup>
      ) : (
        <Card>
          <Text variant="secondary">{t(`${type}.empty`)}</Text>
        </Card>
      )}
    </View>
  );
}
