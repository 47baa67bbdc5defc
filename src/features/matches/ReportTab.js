import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../components/EmptyState.js";
import { QueryState } from "../../components/QueryState.js";
import { ReportArticle } from "../../football/articles/ReportArticle.js";
import { Locked } from "../billing/Locked.js";
import { useLockedMatchQuery } from "../billing/useLockedQuery.js";

function NoReport({ match }) {
  const sentence =
    match.status === "finished"
      ? "La redazione non ha pubblicato la cronaca di questa partita."
      : "La cronaca si scrive dopo il fischio finale.";
  return <EmptyState icon="newspaper-outline" title="Nessuna cronaca" sentence={sentence} />;
}

function PublishedReport({ match }) {
  const navigation = useNavigation();
  const report = useLockedMatchQuery("reports.getReport", match);
  const openPlayer = (playerId) => navigation.navigate("Player", { playerId });

  if (report.error?.code === "not-found") return <NoReport match={match} />;
  return (
    <QueryState query={report}>
      {(published) => <ReportArticle article={published} onOpenPlayer={openPlayer} />}
    </QueryState>
  );
}

export function ReportTab({ match }) {
  const isPublished = match.reportPublishedAt !== null;
  const teaser = isPublished
    ? "Il racconto e l'analisi di questa partita, scritti da chi era al campo."
    : "Per questa partita non c'è ancora. Con l'abbonamento leggi tutte quelle pubblicate.";

  return (
    <Locked title="La cronaca è per gli abbonati" sentence={teaser}>
      {isPublished ? <PublishedReport match={match} /> : <NoReport match={match} />}
    </Locked>
  );
}
