import { Avatar } from "../../components/Avatar.js";
import { Row, Stack } from "../../components/Layout.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { Loading } from "../../components/QueryState.js";
import { ArticleBody } from "../../football/articles/ArticleBody.js";
import { ArticleHeading } from "../../football/articles/ArticleHeading.js";
import { PlayerRow } from "../../football/pickers/EntityRows.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { space } from "../../theme/tokens.js";
import { filingLabelOf } from "./labels.js";
import { Place } from "./Place.js";
import { columnPlayersSource } from "./queries.js";

function RankedPlayer({ player, index, onPress }) {
  const leading = (
    <Row>
      <Place index={index} />
      <Avatar name={player.name} photoUrl={player.photoUrl} size={36} />
    </Row>
  );
  return (
    <ListRow leading={leading} title={player.name} subtitle={player.teamName} onPress={onPress} />
  );
}

/** An entry's players in the writer's order. One who was deleted since leaves their place empty. */
function ColumnPlayers({ column, players, onOpenPlayer }) {
  function renderPlayer(playerId, index) {
    const player = players.find(({ id }) => id === playerId);
    if (!player) return null;

    const onPress = onOpenPlayer && (() => onOpenPlayer(playerId));
    return column.kind === "top5plus1" ? (
      <RankedPlayer key={playerId} player={player} index={index} onPress={onPress} />
    ) : (
      <PlayerRow key={playerId} entity={player} onPress={onPress} />
    );
  }

  return <ListCard>{column.playerIds.map(renderPlayer)}</ListCard>;
}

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
