import { daySchema, timeSchema } from "../../../functions/domain/match/fixture.js";
import { z } from "../../../functions/domain/schema.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { Notice } from "../../components/Notice.js";
import { formatMatchday, matchTitleOf } from "../../football/matches/labels.js";
import { KickoffFields } from "./KickoffFields.js";
import { useMatchCommand } from "./useMatchCommand.js";

const kickoffSchema = z.object({ day: daySchema, time: timeSchema });

export function RescheduleForm({ title, match }) {
  const form = useSchemaForm(kickoffSchema, { day: null, time: null });
  const send = useMatchCommand(match.id);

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
