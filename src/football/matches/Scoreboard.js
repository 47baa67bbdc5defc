import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { fullScoreOf } from "../../../functions/domain/match/deciders.js";
import { formatFullScore } from "../../../functions/domain/match/resultLabels.js";
import { teamOn } from "../../../functions/domain/match/sides.js";
import { Card } from "../../components/Card.js";
import { Row } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { space } from "../../theme/tokens.js";
import { Crest } from "../teams/Crest.js";
import { ScoreOrTime } from "./ScoreOrTime.js";
import { ShootOutKicks } from "./ShootOutKicks.js";
import { TieNotes } from "./TieNotes.js";
import { useStatusLabel } from "./useStatusLabel.js";

const CREST_BAND_HEIGHT = 84;

function TeamLink({ team, competitionId }) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      label={team.name}
      onPress={() => navigation.navigate("Team", { teamId: team.id, competitionId })}
      style={styles.team}
    >
      <View style={styles.crestBand}>
        <Crest team={team} size={56} />
      </View>
      <Text variant="strong" align="center">
        {team.name}
      </Text>
    </Touchable>
  );
}

function CompactTeam({ team }) {
  return (
    <View style={[styles.team, styles.compactTeam]}>
      <Crest team={team} size={32} />
      <Text variant="pill" align="center" numberOfLines={2}>
        {team.shortName}
      </Text>
    </View>
  );
}

/**
 * The two sides around the score and the clock, with `children` under them. A `compact` one heads
 * a working screen, so its teams are no links that a stray thumb could open.
 */
export function Scoreboard({ match, compact, children }) {
  const statusLabel = useStatusLabel(match);
  // Only one digit a side fits large between the crests.
  const isScoreLarge =
    !compact && formatFullScore(match.awarded ?? fullScoreOf(match)).length === 3;
  const Team = compact ? CompactTeam : TeamLink;
  return (
    <Card style={compact ? styles.compactCard : styles.card}>
      <Row style={[styles.sides, !compact && styles.wideSides]}>
        <Team team={teamOn(match, "home")} competitionId={match.competitionId} />
        <ScoreOrTime
          match={match}
          statusLabel={statusLabel}
          variant={isScoreLarge ? "score" : "figure"}
          style={compact ? styles.compactScore : styles.score}
        />
        <Team team={teamOn(match, "away")} competitionId={match.competitionId} />
      </Row>
      <TieNotes match={match} align="center" />
      <ShootOutKicks match={match} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.small },
  compactCard: { padding: space.small },
  sides: { alignItems: "flex-start" },
  wideSides: { marginHorizontal: -space.small, gap: space.gutter },
  team: { flex: 1, alignItems: "center", gap: space.tiny },
  compactTeam: { paddingTop: space.tiny },
  crestBand: { height: CREST_BAND_HEIGHT, justifyContent: "center" },
  // It floats between the crests, so that each name below has half the card.
  score: { position: "absolute", left: "33%", right: "33%", height: CREST_BAND_HEIGHT, zIndex: 1 },
  compactScore: { minWidth: 80, maxWidth: "40%", minHeight: 56 },
});
