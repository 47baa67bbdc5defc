import { useState } from "react";
import { IconButton } from "../../components/Button.js";
import { optionsOf } from "../../components/forms/ChoiceField.js";
import { Page } from "../../components/Page.js";
import { Segments } from "../../components/Segments.js";
import { CopiesProgress } from "../../newsroom/desk/CopiesProgress.js";
import { RequestsNotice } from "../../newsroom/duplicates/RequestsNotice.js";
import { EditorMatches } from "../../newsroom/home/EditorMatches.js";
import { OWNED_KINDS } from "../../newsroom/home/ownedKinds.js";
import { OwnedList } from "../../newsroom/home/OwnedList.js";
import { InboxRow } from "../../newsroom/inbox/InboxRow.js";
import { OutboxNotice } from "../../newsroom/outbox/OutboxNotice.js";
import { BracketNotice } from "../../newsroom/stages/BracketNotice.js";
import { UploadsNotice } from "../../newsroom/uploads/UploadsNotice.js";

const SECTIONS = optionsOf({
  matches: "Partite",
  competitions: "Competizioni",
  teams: "Squadre",
  players: "Giocatori",
});
const MATCH_FORM = { route: "MatchForm", label: "Nuova partita" };

export default function EditorScreen({ navigation }) {
  const [section, setSection] = useState("matches");
  const form = OWNED_KINDS[section]?.form ?? MATCH_FORM;

  const actions = (
    <>
      <IconButton
        icon="newspaper-outline"
        label="Le mie rubriche"
        onPress={() => navigation.navigate("MyColumns")}
      />
      <IconButton
        icon="add-circle"
        label={form.label}
        onPress={() => navigation.navigate(form.route, {})}
      />
    </>
  );
  const toolbar = (
    <>
      <InboxRow />
      <OutboxNotice />
      <BracketNotice />
      <UploadsNotice />
      <RequestsNotice />
      <Segments options={SECTIONS} value={section} onChange={setSection} />
    </>
  );

  return (
    <Page title="Redazione" actions={actions} toolbar={toolbar}>
      {section === "matches" ? (
        <EditorMatches />
      ) : (
        <OwnedList key={section} collectionName={section} />
      )}
      <CopiesProgress />
    </Page>
  );
}
