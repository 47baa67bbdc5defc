import { IconButton } from "../components/Button.js";
import { Page } from "../components/Page.js";
import { QueryList } from "../components/QueryList.js";
import { FollowRow } from "../features/follows/TargetRow.js";
import { underHeadings } from "../features/follows/targets.js";
import { useFollows } from "../features/follows/useFollows.js";

function renderItem({ item: { heading, ...follow } }) {
  return <FollowRow heading={heading} follow={follow} />;
}

export default function MyFollowsScreen({ navigation }) {
  const follows = useFollows();
  const openPicker = () => navigation.navigate("FollowPicker");
  const empty = {
    icon: "star-outline",
    title: "Non segui ancora nessuno",
    sentence: "Scegli squadre, giocatori e competizioni di cui vuoi le notizie.",
    action: { label: "Scegli chi seguire", onPress: openPicker },
  };

  return (
    <Page
      title="Chi seguo"
      subtitle={follows.data?.length > 0 && "Con la campanella scegli le notifiche"}
      query={follows}
      actions={<IconButton icon="add" label="Aggiungi" onPress={openPicker} />}
    >
      <QueryList
        divided
        query={follows}
        items={underHeadings(follows.data ?? [])}
        empty={empty}
        renderItem={renderItem}
      />
    </Page>
  );
}
