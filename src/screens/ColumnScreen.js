import { COLUMN_LABELS } from "../../functions/domain/writing/column.js";
import { ScrollPage } from "../components/Page.js";
import { QueryState } from "../components/QueryState.js";
import { ShareButton } from "../components/sharing/ShareButton.js";
import { ColumnArticle } from "../features/columns/ColumnArticle.js";
import { ColumnCompetition } from "../features/columns/ColumnCompetition.js";
import { columnShareTextOf } from "../features/columns/labels.js";
import { TopPoster } from "../features/columns/TopPoster.js";
import { useColumn } from "../features/columns/useColumn.js";

function ShareColumnButton({ column }) {
  const renderTop = (format) => <TopPoster column={column} format={format} />;
  return (
    <ShareButton
      text={columnShareTextOf(column)}
      path={`rubrica/${column.id}`}
      renderPoster={column.kind === "top5plus1" ? renderTop : null}
    />
  );
}

export default function ColumnScreen({ navigation, route }) {
  const query = useColumn(route.params.columnId);
  const openPlayer = (playerId) => navigation.navigate("Player", { playerId });
  const openColumns = () => navigation.popTo("Tabs", { screen: "Columns" });

  const missing = {
    icon: "newspaper-outline",
    title: "Articolo non disponibile",
    sentence: "La redazione lo ha ritirato, o il collegamento non è corretto.",
    action: { label: "Vai alle rubriche", variant: "secondary", onPress: openColumns },
  };
  const share = query.data && <ShareColumnButton column={query.data} />;

  return (
    <ScrollPage title={COLUMN_LABELS[query.data?.kind] ?? "Rubrica"} query={query} actions={share}>
      <QueryState query={query} missing={missing}>
        {(column) => (
          <>
            <ColumnArticle article={column} onOpenPlayer={openPlayer} />
            {column.competitionId && <ColumnCompetition competitionId={column.competitionId} />}
          </>
        )}
      </QueryState>
    </ScrollPage>
  );
}
