import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { dayOf } from "../../../functions/domain/time.js";
import { Card } from "../../components/Card.js";
import { Text } from "../../components/Text.js";
import { bylineOf } from "../../football/articles/ArticleHeading.js";
import { useToday } from "../../hooks/useNow.js";
import { colors } from "../../theme/tokens.js";
import { formatShortDay } from "../../utils/dates.js";
import { ColumnTitle } from "./ColumnTitle.js";

/** A published entry, which opens its article. It needs no `body`, as feed items carry none. */
export const ColumnCard = memo(function ColumnCard({ column }) {
  const day = formatShortDay(dayOf(column.publishedAt), useToday());
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate("Column", { columnId: column.id })}>
      <ColumnTitle column={column} />
      <Text color={colors.secondary} numberOfLines={2}>
        {column.excerpt}
      </Text>
      <Text variant="meta">{`${bylineOf(column)} · ${day}`}</Text>
    </Card>
  );
});
