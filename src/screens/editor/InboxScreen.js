import { useState } from "react";
import { SheetImport } from "../../newsroom/imports/SheetImport.js";
import { Acceptances, UndoneNotice } from "../../newsroom/inbox/Acceptances.js";
import { Review } from "../../newsroom/inbox/Review.js";
import { SourcePage } from "../../newsroom/inbox/SourcePage.js";
import { useReading } from "../../newsroom/inbox/useReading.js";
import { ProposalsNotice } from "../../newsroom/proposals/ProposalsNotice.js";

export default function InboxScreen() {
  const reader = useReading();
  const [text, setText] = useState("");
  const [undone, setUndone] = useState(null);

  function close({ isDone }) {
    if (isDone) setText("");
    setUndone(null);
    reader.startOver();
  }

  function showUndone(reply) {
    setUndone(reply);
    reader.startOver();
  }

  if (reader.reading?.kind === "sheet") {
    const { text: fileText, source } = reader.reading;
    return (
      <SheetImport
        source={fileText ? { text: fileText } : source}
        onClose={() => close({ isDone: false })}
        onUndone={showUndone}
      />
    );
  }
  if (reader.reading)
    return <Review reading={reader.reading} onClose={close} onUndone={showUndone} />;

  const notices = (
    <>
      {undone && <UndoneNotice {...undone} />}
      <ProposalsNotice />
    </>
  );
  return (
    <SourcePage reader={reader} text={text} onChangeText={setText} notices={notices}>
      <Acceptances onUndone={showUndone} />
    </SourcePage>
  );
}
