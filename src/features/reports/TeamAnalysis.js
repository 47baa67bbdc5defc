import { Card } from "../../components/Card.js";
import { ArticleBody } from "../articles/ArticleBody.js";
import { ProseField } from "../articles/ArticleFields.js";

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
  return (
    <Card title="L'analisi">
      <ArticleBody text={article.body} />
    </Card>
  );
}
