import { MATCH_VIDEO } from "../../../functions/domain/shop/products.js";
import { Card } from "../../components/Card.js";
import { Divider } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { ScrollPage } from "../../components/Page.js";
import { QueryState } from "../../components/QueryState.js";
import { matchSource } from "../../football/matches/queries.js";
import { Scoreboard } from "../../football/matches/Scoreboard.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { describeItem, VIDEO_TITLE } from "./labels.js";
import { PayButton } from "./PayButton.js";
import { useMatchVideo } from "./useMatchMedia.js";

const OFF_SALE = { icon: "videocam-off-outline", title: "Il video non è più in vendita" };

export function VideoCheckout({ matchId, buying }) {
  const { data: match } = useFirestoreQuery(matchSource(matchId));
  const query = useMatchVideo(matchId);
  const footer = query.data && (
    <PayButton product={MATCH_VIDEO} items={[query.data]} buying={buying} />
  );

  return (
    <ScrollPage title="Acquista il video" query={query} footer={footer}>
      {match && <Scoreboard match={match} />}
      <QueryState query={query} missing={OFF_SALE}>
        {(video) => (
          <Card list>
            <ListRow icon="videocam-outline" title={VIDEO_TITLE} subtitle={describeItem(video)} />
            <Divider />
            <ListRow
              icon="play-forward-outline"
              title="Vai dritto all'azione"
              subtitle="In streaming, anche a schermo intero"
            />
            <Divider />
            <ListRow
              icon="infinite-outline"
              title="Paghi una volta sola"
              subtitle="Resta tra i tuoi acquisti, anche senza abbonamento"
            />
          </Card>
        )}
      </QueryState>
    </ScrollPage>
  );
}
