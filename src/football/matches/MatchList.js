import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon.js";
import { QueryList } from "../../components/QueryList.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, space } from "../../theme/tokens.js";
import { formatRound } from "./labels.js";
import { MatchRow } from "./MatchRow.js";
import { sectionedItemsOf } from "./matchSections.js";

// Headings are short, so a tall phone shows more items than a list draws at first by default.
const FIRST_ITEM_COUNT = 16;

const Heading = memo(function Heading({ competitionId, name, round, tab }) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      label={`${name}, ${round}`}
      onPress={() => navigation.navigate("Competition", { competitionId, tab })}
      style={styles.heading}
    >
      <Text variant="cardTitle" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text variant="meta" align="right" style={styles.round}>
        {round}
      </Text>
      <Icon name="chevron-forward" color={colors.secondary} size={14} />
    </Touchable>
  );
});

/** A QueryList of `matches`, grouped by competition and matchday in the order given. */
export function MatchList({ query, matches = query.data ?? [], showEvents, ...list }) {
  function renderItem({ item: { isHeading, match } }) {
    if (!isHeading) return <MatchRow match={match} showEvents={showEvents} />;
    const { competitionId, competition, stage } = match;
    return (
      <Heading
        competitionId={competitionId}
        name={competition.name}
        round={formatRound(match)}
        tab={stage && "bracket"}
      />
    );
  }

  return (
    <QueryList
      query={query}
      items={sectionedItemsOf(matches)}
      renderItem={renderItem}
      initialNumToRender={FIRST_ITEM_COUNT}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.tiny,
    paddingHorizontal: space.tiny,
    marginBottom: -space.medium,
  },
  name: { flex: 1 },
  round: { maxWidth: "45%" },
});
