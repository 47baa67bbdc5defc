import { Button } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { QueryPlaceholder } from "../../components/QueryState.js";
import { usePagedQuery } from "../../hooks/useFirestore.js";
import { ColumnCard } from "../columns/ColumnCard.js";
import { playerColumnsSource } from "../columns/queries.js";

const NO_MENTIONS = {
  icon: "newspaper-outline",
  title: "Ancora nessun articolo",
  sentence: "Qui trovi le Top 5+1 e le Gemme che parlano di questo giocatore.",
};

export function MentionsTab({ playerId }) {
  const query = usePagedQuery(playerColumnsSource(playerId));
  if (query.data === undefined) return <QueryPlaceholder query={query} />;
  if (query.data.length === 0) return <EmptyState {...NO_MENTIONS} />;
  return (
    <>
      {query.data.map((column) => (
        <ColumnCard key={column.id} column={column} />
      ))}
      {query.hasNextPage && (
        <Button
          compact
          variant="plain"
          label="Mostra altre"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}
