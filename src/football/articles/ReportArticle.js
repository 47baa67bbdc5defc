import { Card } from "../../components/Card.js";
import { Divider, Stack } from "../../components/Layout.js";
import { space } from "../../theme/tokens.js";
import { ArticleBody } from "./ArticleBody.js";
import { ArticleHeading } from "./ArticleHeading.js";

export function ReportArticle({ article, onOpenPlayer }) {
  const links = { players: article.players, onOpenPlayer };
  return (
    <Stack gap={space.gutter}>
      <ArticleHeading kicker="La cronaca" article={article} />
      <Divider />
      <ArticleBody text={article.body} {...links} />
      {article.analysis ? (
        <Card title="L'analisi">
          <ArticleBody text={article.analysis} {...links} />
        </Card>
      ) : null}
    </Stack>
  );
}
