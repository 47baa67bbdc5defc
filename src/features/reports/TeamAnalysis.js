import { ProseField } from "../articles/ArticleFields.js";
import { AnalysisCard } from "../teams/AnalysisCard.js";

export function TeamAnalysisFields() {
  return (
    <ProseField
      name="body"
      label="Analisi"
      hint="Gli abbonati la leggono nella pagina della squadra."
    />
  );
}

export function TeamAnalysisPreview({ article }) {
  return <AnalysisCard analysis={article.body.trim() || "Senza testo"} />;
}
