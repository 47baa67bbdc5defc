import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { FieldsPage } from "../../components/forms/FieldsPage.js";
import { Segments } from "../../components/Segments.js";
import { useToast } from "../../components/Toast.js";
import { useAccount } from "../../hooks/useAccount.js";
import { DraftFooter, OvertakenFooter } from "./DraftFooter.js";
import { DraftMenu } from "./DraftMenu.js";
import { statusOf } from "./DraftStatus.js";
import { useDraft } from "./useDraft.js";
import { useKeptWorkGuard } from "./useKeptWorkGuard.js";

const VIEWS = [
  { value: "fields", label: "Scrivi" },
  { value: "preview", label: "Anteprima" },
];
const NEWER_VIEW = { value: "newer", label: "Versione più recente" };

export function DraftForm({ id, kind, blank, saved, kept, Fields, Preview, menuRows, ...page }) {
  const draft = useDraft({ id, kind, blank, saved, kept });
  const close = useKeptWorkGuard(kept);
  const toast = useToast();
  const { displayName: authorName } = useAccount();
  const [chosenView, setChosenView] = useState("fields");

  const hasNewer = draft.isOvertaken && saved.data !== null;
  const view = chosenView === "newer" && !hasNewer ? "fields" : chosenView;
  const isPublished = ["published", "changed"].includes(saved.data?.status);

  function closePublished() {
    toast(`${kind.noun} pubblicata.`);
    close();
  }

  function forgetAndClose() {
    close();
    draft.discard();
  }

  const footer = draft.isOvertaken ? (
    <OvertakenFooter draft={draft} isDeleted={!hasNewer} />
  ) : (
    <DraftFooter
      draft={draft}
      status={statusOf(kept, saved.data)}
      onPublished={closePublished}
      onFailed={() => setChosenView("fields")}
    />
  );

  return (
    <FormProvider {...draft.form}>
      <FieldsPage footer={footer} {...page}>
        <Segments
          options={hasNewer ? [...VIEWS, NEWER_VIEW] : VIEWS}
          value={view}
          onChange={setChosenView}
        />
        {view === "preview" && (
          <Preview id={id} article={{ ...draft.form.getValues(), authorName }} />
        )}
        {view === "newer" && <Preview id={id} article={{ ...saved.data.fields, authorName }} />}
        {view === "fields" && (
          <>
            <Fields id={id} />
            <DraftMenu id={id} kind={kind} draft={draft} isPublished={isPublished}>
              {saved.data && menuRows?.(forgetAndClose)}
            </DraftMenu>
          </>
        )}
      </FieldsPage>
    </FormProvider>
  );
}
