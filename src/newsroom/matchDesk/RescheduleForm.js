import { useWatch } from "react-hook-form";
import { formatMinute, minuteAt } from "../../../functions/domain/match/clock.js";
import { daySchema, timeSchema } from "../../../functions/domain/match/fixture.js";
import { z } from "../../../functions/domain/schema.js";
import { ChoiceField } from "../../components/forms/ChoiceField.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { Notice } from "../../components/Notice.js";
import { formatRound, formatScore, matchTitleOf } from "../../football/matches/labels.js";
import { lastEntryIfOfType } from "../outbox/entries.js";
import { useUnsentEntries } from "../outbox/useOutbox.js";
import { KickoffFields } from "./KickoffFields.js";
import { useSendCommand } from "./useSendCommand.js";

const kickoffSchema = z.object({ day: daySchema, time: timeSchema, fromStart: z.boolean() });

function RestartField({ match }) {
  const fromStart = useWatch({ name: "fromStart" });
  const options = [
    { value: false, label: `Dal ${formatMinute(minuteAt(match, match.clock.stoppedAt))}` },
    { value: true, label: "Dall'inizio" },
  ];
  return (
    <>
      <ChoiceField name="fromStart" label="Da dove si riparte" options={options} />
      {fromStart ? (
        <Notice tone="warning">
          Si rigioca da capo: gol e cartellini della partita sospesa non contano più.
        </Notice>
      ) : (
        <Notice>Restano il risultato di {formatScore(match)}, i cartellini e i cambi.</Notice>
      )}
    </>
  );
}

export function RescheduleForm({ title, match }) {
  const unsent = lastEntryIfOfType(useUnsentEntries(match.id), "reschedule");
  const { day = null, time = null, fromStart = false } = unsent?.command ?? {};
  const form = useSchemaForm(kickoffSchema, { day, time, fromStart });
  const send = useSendCommand(match);

  return (
    <FormPage
      title={title}
      subtitle={matchTitleOf(match)}
      form={form}
      onSave={(kickoff) => send({ type: "reschedule", ...kickoff })}
    >
      {match.status === "suspended" ? (
        <RestartField match={match} />
      ) : (
        <Notice>Il recupero resta nel suo turno: {formatRound(match)}.</Notice>
      )}
      <KickoffFields />
    </FormPage>
  );
}
