import { Page } from "../../components/Page.js";
import { ArticlesToReview } from "../../newsroom/playerDesk/ArticlesToReview.js";

export default function ArticlesToReviewScreen({ route }) {
  return (
    <Page title="Articoli da rivedere">
      <ArticlesToReview playerId={route.params.playerId} />
    </Page>
  );
}
