import { Card } from "../../components/Card.js";
import { ArticleBody } from "../articles/ArticleBody.js";

export function AnalysisCard({ analysis }) {
  if (!analysis) return null;
  return (
    <Card title="L'analisi">
      <ArticleBody text={analysis} />
    </Card>
  );
}
