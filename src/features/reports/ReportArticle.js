import { Card } from "../../components/Card.js";
import { Divider, Stack } from "../../components/Layout.js";
import { space } from "../../theme/tokens.js";
import { ArticleBody } from "../articles/ArticleBody.js";
import { ArticleHeading } from "../articles/ArticleHeading.js";

export function ReportArticle({ report, onOpenPlayer }) {
  const links = { players: report.players, onOpenPlayer };
  return (
    <Stack gap={space.gutter}>
      <ArticleHeading kicker="La cronaca" article={report} />
      <Divider />
      <ArticleBody text={report.body} {...links} />
      {report.analysis ? (
        <Card title="L'analisi">
          <ArticleBody text={report.analysis} {...links} />
        </Card>
      ) : null}
    </Stack>
  );
}
