import { useRoute } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Row } from "../../components/Layout.js";
import { space } from "../../theme/tokens.js";
import { OutboxStatus } from "./OutboxStatus.js";
import { useUnsentEntries } from "./useOutbox.js";

// These show the same pill under their score.
const ROUTES_WITH_OWN_STATUS = ["Console", "MatchEvents", "MatchDesk"];

function MatchStatus({ matchId }) {
  if (useUnsentEntries(matchId).length === 0) return null;
  return (
    <Row style={styles.banner}>
      <OutboxStatus matchId={matchId} />
    </Row>
  );
}

/** On any screen of a match, what is still on the phone for it. */
export function UnsentBanner() {
  const { name, params } = useRoute();
  if (!params?.matchId || ROUTES_WITH_OWN_STATUS.includes(name)) return null;
  return <MatchStatus matchId={params.matchId} />;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.gutter },
});
