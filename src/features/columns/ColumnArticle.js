import { Stack } from "../../components/Layout.js";
import { Notice } from "../../components/Notice.js";
import { Loading } from "../../components/QueryState.js";
import { ArticleBody } from "../../football/articles/ArticleBody.js";
import { ArticleHeading } from "../../football/articles/ArticleHeading.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { space } from "../../theme/tokens.js";
import { ColumnPlayers } from "./ColumnPlayers.js";
import { filingLabelOf } from "./labels.js";
import { columnPlayersSource } from "./queries.js";

export function ColumnArticle({ article, onOpenPlayer }) {
  const { playerIds } = article;
  const hasPlayers = playerIds.length > 0;
  const playersQuery = useFirestoreQuery(columnPlayersSource(playerIds), { enabled: hasPlayers });
  const links = { players: playersQuery.data ?? [], onOpenPlayer };
  const kicker = [filingLabelOf(article), article.season].filter(Boolean).join(" · ");
  // The text waits once for the players above it, or it would jump under the reader's eyes.
  const isWaiting = playersQuery.isLoading && !playersQuery.isFetched;

  return (
    <Stack gap={space.gutter}>
      <ArticleHeading kicker={kicker} article={article} />
      {isWaiting ? (
        <Loading />
      ) : (
        <>
          {hasPlayers && !playersQuery.data && (
            <Notice tone="warning">I giocatori compaiono appena torna la connessione.</Notice>
          )}
          <ColumnPlayers column={article} {...links} />
          <ArticleBody text={article.body} {...links} />
        </>
      )}
    </Stack>
  );
}
