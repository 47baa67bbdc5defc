import { MATCH_VIDEO } from "../../../functions/domain/shop/products.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { ScrollPage } from "../../components/Page.js";
import { QueryState } from "../../components/QueryState.js";
import { matchSource } from "../../football/matches/queries.js";
import { Scoreboard } from "../../football/matches/Scoreboard.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { describeItem, VIDEO_TITLE } from "./labels.js";
import { PayButton } from "./PayButton.js";
import { useMatchVideo } from "./useMatchMedia.js";
import { WatchButton } from "./VideoRow.js";

const OFF_SALE = { icon: "videocam-off-outline", title: "Il video non è più in vendita" };

function PayOrWatch({ video, match, owned, buying }) {
  const wasBoughtElsewhere = owned.video && !buying.isPending;
  if (!wasBoughtElsewhere) {
    return <PayButton product={MATCH_VIDEO} items={[video]} buying={buying} />;
  }
  return (
    <>
      <Notice tone="success">Questo video è già tuo.</Notice>
      {match && <WatchButton video={owned.video} match={match} />}
    </>
  );
}

export function VideoCheckout({ matchId, owned, buying }) {
  const { data: match } = useFirestoreQuery(matchSource(matchId));
  const query = useMatchVideo(matchId);
  const footer = query.data && (
    <PayOrWatch video={query.data} match={match} owned={owned} buying={buying} />
  );

  return (
    <ScrollPage title="Acquista il video" query={query} footer={footer}>
      {match && <Scoreboard match={match} />}
      <QueryState query={query} missing={OFF_SALE}>
        {(video) => (
          <ListCard>
            <ListRow icon="videocam-outline" title={VIDEO_TITLE} subtitle={describeItem(video)} />
            <ListRow
              icon="play-forward-outline"
              title="Vai dritto all'azione"
              subtitle="In streaming, anche a schermo intero"
            />
            <ListRow
              icon="infinite-outline"
              title="Paghi una volta sola"
              subtitle="Resta tra i tuoi acquisti, anche senza abbonamento"
            />
          </ListCard>
        )}
      </QueryState>
    </ScrollPage>
  );
}
