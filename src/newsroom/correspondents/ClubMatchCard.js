import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { sideOf } from "../../../functions/domain/match/sides.js";
import { DAY } from "../../../functions/domain/time.js";
import { Button } from "../../components/Button.js";
import { Row, Stack } from "../../components/Layout.js";
import { Pill } from "../../components/Pill.js";
import { Text } from "../../components/Text.js";
import { MatchRow } from "../../football/matches/MatchRow.js";
import { rosterSource } from "../../football/players/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { colors, radius, space, tint } from "../../theme/tokens.js";
import { DiscardButton } from "../outbox/DiscardButton.js";
import { useOutbox, useSendingStatus } from "../outbox/useOutbox.js";
import { fateOf, takesClubResult } from "./clubAgenda.js";

function Fate({ matchId, fate, unsent }) {
  const outbox = useOutbox();
  const { state, explanation } = useSendingStatus(matchId);
  const isHeldUp = state === "stopped" && !unsent?.refusal;

  return (
    <Row style={styles.fate}>
      <Stack grow gap={space.tiny}>
        <Row>
          <Pill {...fate.look} />
        </Row>
        <Text variant="meta">{isHeldUp ? explanation : fate.sentence}</Text>
      </Stack>
      {unsent && (
        <DiscardButton
          variant="plain"
          question={`Scartare «${unsent.label}»?`}
          onDiscard={() => outbox.drop([unsent.id])}
        />
      )}
    </Row>
  );
}

/** A match of the correspondent's team `teamId`, with what they have `sent` for it. */
export function ClubMatchCard({ match, teamId, sent, today }) {
  const navigation = useNavigation();
  const fate = fateOf(match, sent);
  const isKnown = fate !== null || match.status === "finished";
  const params = { matchId: match.id, side: sideOf(match, teamId) };
  // Read ahead, so that the scorers can be named at a ground with no signal.
  useFirestoreQuery(rosterSource(teamId), { enabled: match.status !== "finished", staleTime: DAY });

  return (
    <View style={styles.tray}>
      <MatchRow match={match} showCompetition showDay />
      {fate && <Fate matchId={match.id} fate={fate} unsent={sent.unsent} />}
      {takesClubResult(match, today) && (
        <Button
          variant="plain"
          compact
          icon={isKnown ? "create-outline" : "paper-plane-outline"}
          label={isKnown ? "Correggi o completa" : "Invia il risultato"}
          onPress={() => navigation.navigate("ClubResult", params)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { borderRadius: radius.card, backgroundColor: tint(colors.cyan, 0.1) },
  fate: { paddingHorizontal: space.medium, paddingVertical: space.small },
});
