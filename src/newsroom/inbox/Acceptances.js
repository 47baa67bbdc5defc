import { MINUTE } from "../../../functions/domain/time.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { useNow } from "../../hooks/useNow.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { capitalize, formatAge } from "../../utils/dates.js";
import { countOf } from "../../utils/numbers.js";
import { UndoButton } from "../desk/UndoButton.js";

const MAX_NAMED = 20;

function titleOf({ matchCount, proposalCount, sanctionCount, playerCount }) {
  const counts = [
    matchCount > 0 && countOf(matchCount, "partita", "partite"),
    proposalCount > 0 && countOf(proposalCount, "proposta", "proposte"),
    sanctionCount > 0 && countOf(sanctionCount, "provvedimento", "provvedimenti"),
    playerCount > 0 && countOf(playerCount, "giocatore", "giocatori"),
  ];
  return counts.filter(Boolean).join(", ");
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
          subtitle={capitalize(formatAge(acceptance.acceptedAt, now))}
          trailing={<UndoButton acceptanceId={acceptance.id} onUndone={onUndone} />}
        />
      ))}
    </ListCard>
  );
}

export function UndoneNotice({ keptTitles }) {
  if (keptTitles.length === 0) return <Notice tone="success">È tornato tutto com&apos;era.</Notice>;
  const named = keptTitles.slice(0, MAX_NAMED).join(", ");
  const ending = keptTitles.length > MAX_NAMED ? `… (${keptTitles.length} in tutto).` : ".";
  return (
    <Notice tone="warning">
      {`Annullato, tranne ciò che è cambiato nel frattempo: ${named}${ending}`}
    </Notice>
  );
}
