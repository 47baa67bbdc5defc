import { IconButton } from "../../components/Button.js";
import { Page } from "../../components/Page.js";
import { OWNED_KINDS } from "../../newsroom/home/ownedKinds.js";
import { OwnedList } from "../../newsroom/home/OwnedList.js";

/** The editor's "clubs" or "grounds", which have no section in Redazione. */
export default function OwnedListScreen({ route, navigation }) {
  const { collectionName } = route.params;
  const { title, form } = OWNED_KINDS[collectionName];
  const add = () => navigation.navigate(form.route, {});

  return (
    <Page title={title} actions={<IconButton icon="add-circle" label={form.label} onPress={add} />}>
      <OwnedList collectionName={collectionName} />
    </Page>
  );
}
