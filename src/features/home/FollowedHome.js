import { QueryList } from "../../components/QueryList.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { FeedItem } from "./FeedItem.js";
import { FollowShortcuts } from "./FollowShortcuts.js";
import { FoldedMatches, LiveNow } from "./HomeMatches.js";
import { HomePage } from "./HomePage.js";
import { useHome } from "./useHome.js";

const NO_NEWS = {
  icon: "newspaper-outline",
  title: "Ancora nessuna notizia",
  sentence: "Risultati, cronache e rubriche di chi segui compariranno qui.",
};

function renderItem({ item }) {
  return <FeedItem item={item} />;
}

export function FollowedHome({ follows }) {
  const { liveNow, agenda, feed, everything } = useHome(follows);
  const header = (
    <>
      <FollowShortcuts follows={follows} />
      <LiveNow {...liveNow} />
      <FoldedMatches title="Prossime partite" matches={agenda.next} />
      <FoldedMatches title="In sospeso" matches={agenda.pending} />
      <SectionLabel>Ultime notizie</SectionLabel>
    </>
  );
  return (
    <HomePage query={everything}>
      <QueryList
        query={{ ...feed, refetch: everything.refetch }}
        header={header}
        empty={NO_NEWS}
        renderItem={renderItem}
      />
    </HomePage>
  );
}
