import { useNavigation } from "@react-navigation/native";
import { Card } from "../../components/Card.js";
import { ArticleBody } from "./ArticleBody.js";

/** Where the text names one of `players`, the name opens their page. */
export function AnalysisCard({ analysis, players = [] }) {
  const navigation = useNavigation();
  if (!analysis) return null;
  return (
    <Card title="L'analisi">
      <ArticleBody
        text={analysis}
        players={players}
        onOpenPlayer={(playerId) => navigation.navigate("Player", { playerId })}
      />
    </Card>
  );
}
