import { useState } from "react";
import { requireFileSize } from "../../../functions/domain/notices/limits.js";
import { useCall } from "../../hooks/useServer.js";
import { UndoneNotice } from "../../newsroom/desk/UndoneNotice.js";
import { SheetImport } from "../../newsroom/imports/SheetImport.js";
import { SourcePage } from "../../newsroom/imports/SourcePage.js";
import { Acceptances } from "../../newsroom/inbox/Acceptances.js";
import { InboxGuide } from "../../newsroom/inbox/InboxGuide.js";
import { Review } from "../../newsroom/inbox/Review.js";
import { ProposalsNotice } from "../../newsroom/proposals/ProposalsNotice.js";

const LABELS = {
  field: "Testo da leggere",
  example:
    "Incolla qui messaggi o un comunicato:\nu15 Aurora - Borgo 2-1\nreti: 2 Rossi, Neri (rig)",
  hint: "Prima di salvare vedi che cosa cambia. Testo, mittenti e numeri non vengono conservati.",
  textButton: "Leggi il testo",
  fileButton: "Scegli un file",
};

export default function InboxScreen() {
  const call = useCall();
  const [text, setText] = useState("");
  const [reading, setReading] = useState(null);
  const [undone, setUndone] = useState(null);

  async function read(source) {
    const reply = await call("inbox.read", { source });
    setUndone(null);
    // The import reads no PDF, so a calendar's file comes back as its text.
    setReading({ ...reply, source: reply.source ?? source });
  }

  function close() {
    setReading(null);
  }

  function finish() {
    setText("");
    close();
  }

  function showUndone(reply) {
    setUndone(reply);
    close();
  }

  if (reading?.kind === "sheet") {
    return <SheetImport source={reading.source} onClose={close} onUndone={showUndone} />;
  }
  if (reading) {
    return <Review reading={reading} onClose={close} onDone={finish} onUndone={showUndone} />;
  }

  const notices = (
    <>
      {undone && <UndoneNotice {...undone} />}
      <ProposalsNotice />
    </>
  );
  return (
    <SourcePage
      title="In arrivo"
      subtitle="Per tutte le competizioni insieme"
      labels={LABELS}
      text={text}
      onChangeText={setText}
      requireFileSize={requireFileSize}
      onChoose={read}
      notices={notices}
    >
      <Acceptances onUndone={showUndone} />
      <InboxGuide />
    </SourcePage>
  );
}
