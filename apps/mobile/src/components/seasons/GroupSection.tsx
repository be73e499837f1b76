import { useTranslation } from "@shotstone/i18n";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { GameGroupType } from "../../queries/gameGroupQueries";
import { Card, ListGroup, SectionHeader, Text } from "../common";
import { NewGroupButton } from "./NewGroupButton";

type GroupSectionProps = { type: GameGroupType; onCreate: () => void; children: ReactNode[] };

export function GroupSection({ type, onCreate, children: rows }: GroupSectionProps) {
  const { t } = useTranslation("seasons");

  return (
    <View>
      <SectionHeader
        title={t(`${type}.section`)}
        trailing={<NewGroupButton type={type} onPress={onCreate} />}
      />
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
