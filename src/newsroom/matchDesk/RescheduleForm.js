import { daySchema, timeSchema } from "../../../functions/domain/match/fixture.js";
import { z } from "../../../functions/domain/schema.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { Notice } from "../../components/Notice.js";
import { formatMatchday, matchTitleOf } from "../../football/matches/labels.js";
import { lastEntryIfOfType } from "../outbox/entries.js";
import { useUnsentEntries } from "../outbox/useOutbox.js";
import { KickoffFields } from "./KickoffFields.js";
import { useSendCommand } from "./useSendCommand.js";

const kickoffSchema = z.object({ day: daySchema, time: timeSchema });

export function RescheduleForm({ title, match }) {
  const unsent = lastEntryIfOfType(useUnsentEntries(match.id), "reschedule");
  const { day = null, time = null } = unsent?.command ?? {};
  const form = useSchemaForm(kickoffSchema, { day, time });
  const send = useSendCommand(match);

  return (
    <FormPage
      title={title}
      subtitle={matchTitleOf(match)}
      form={form}
      onSave={(kickoff) => send({ type: "reschedule", ...kickoff })}
    >
      {match.status === "suspended" ? (
        <Notice tone="warning">
          Si rigioca dall’inizio: gol e cartellini della partita sospesa vengono cancellati.
        </Notice>
      ) : (
        <Notice>Il recupero conta per la {formatMatchday(match.matchday)}.</Notice>
      )}
      <KickoffFields />
    </FormPage>
  );
}
