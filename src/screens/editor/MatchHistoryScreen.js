import { Page } from "../../components/Page.js";
import { QueryList } from "../../components/QueryList.js";
import { Text } from "../../components/Text.js";
import { scorelineOf } from "../../football/matches/labels.js";
import { useMatch } from "../../football/matches/useMatch.js";
import { useAccount } from "../../hooks/useAccount.js";
import { ChangeCard } from "../../newsroom/history/ChangeCard.js";
import { useMatchHistory } from "../../newsroom/history/useMatchHistory.js";

const NO_CHANGES = {
  icon: "git-commit-outline",
  title: "Nessuna modifica",
  sentence: "Qui vedrai chi cambia la partita, che cosa e quando.",
};

export default function MatchHistoryScreen({ route }) {
  const { matchId } = route.params;
  const { userId } = useAccount();
  const { data: match } = useMatch(matchId);
  const history = useMatchHistory(matchId);
  const canRestore = match?.ownerId === userId && history.data?.length > 0;
  const hint = <Text variant="meta">La freccia riporta la partita a prima di una modifica.</Text>;

  return (
    <Page title="Cronologia" subtitle={match && scorelineOf(match)} query={history}>
      <QueryList
        query={history}
        empty={NO_CHANGES}
        header={canRestore && hint}
        renderItem={({ item }) => match && <ChangeCard match={match} {...item} />}
      />
    </Page>
  );
}
