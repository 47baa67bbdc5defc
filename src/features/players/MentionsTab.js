import { EmptyState } from "../../components/EmptyState.js";
import { QueryState } from "../../components/QueryState.js";
import { ColumnCard } from "../columns/ColumnCard.js";

const NO_MENTIONS = {
  icon: "newspaper-outline",
  title: "Ancora nessuna citazione",
  sentence: "Qui trovi le Top 5+1 e le Gemme che parlano di questo giocatore.",
};

export function MentionsTab({ query }) {
  if (query.data?.length === 0) return <EmptyState {...NO_MENTIONS} />;
  return (
    <QueryState query={query}>
      {(columns) => columns.map((column) => <ColumnCard key={column.id} column={column} />)}
    </QueryState>
  );
}
