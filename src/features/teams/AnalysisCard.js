import { useNavigation } from "@react-navigation/native";
import { Card } from "../../components/Card.js";
import { ArticleBody } from "../articles/ArticleBody.js";

/** Where the text names one of `scorers`, the name opens their page. */
export function AnalysisCard({ analysis, scorers = [] }) {
  const navigation = useNavigation();
  if (!analysis) return null;
  return (
    <Card title="L'analisi">
      <ArticleBody
        text={analysis}
        players={scorers.map(({ playerId, name }) => ({ id: playerId, name }))}
        onOpenPlayer={(playerId) => navigation.navigate("Player", { playerId })}
      />
    </Card>
  );
}
