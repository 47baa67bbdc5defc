import { AnalysisCard } from "../../football/articles/AnalysisCard.js";
import { ProseField } from "./ArticleFields.js";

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
