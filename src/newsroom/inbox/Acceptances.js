import { MINUTE } from "../../../functions/domain/time.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { useNow } from "../../hooks/useNow.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { formatAge } from "../../utils/dates.js";
import { countOf } from "../../utils/numbers.js";
import { UndoButton } from "../desk/UndoButton.js";

function titleOf({ matchCount, proposalCount, sanctionCount, playerCount }) {
  const counts = [
    matchCount > 0 && countOf(matchCount, "partita", "partite"),
    proposalCount > 0 && countOf(proposalCount, "proposta", "proposte"),
    sanctionCount > 0 && countOf(sanctionCount, "provvedimento", "provvedimenti"),
    playerCount > 0 && countOf(playerCount, "giocatore", "giocatori"),
  ];
  return counts.filter(Boolean).join(", ");
}

function subtitleOf({ isImport, acceptedAt }, now) {
  return `${isImport ? "Da un foglio" : "Da un testo"}, ${formatAge(acceptedAt, now)}`;
}

/** What the editor accepted in the last week, each with its way back. */
export function Acceptances({ onUndone }) {
  const now = useNow(MINUTE);
  const { data: acceptances = [] } = useServerQuery("inbox.listAcceptances", {});
  return (
    <ListCard title="Accettati di recente" foldAfter={3}>
      {acceptances.map((acceptance) => (
        <ListRow
          key={acceptance.id}
          title={titleOf(acceptance)}
          subtitle={subtitleOf(acceptance, now)}
          trailing={<UndoButton acceptanceId={acceptance.id} onUndone={onUndone} />}
        />
      ))}
    </ListCard>
  );
}
