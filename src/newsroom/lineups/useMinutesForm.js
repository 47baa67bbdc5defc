import { minutesPlayedSchema } from "../../../functions/domain/match/commandSchema.js";
import { appearancesOf } from "../../../functions/domain/match/pitch.js";
import { invalidInput } from "../../../functions/domain/refusal.js";
import { z } from "../../../functions/domain/schema.js";
import { useServices } from "../../hooks/useServices.js";
import { longMinutesQuestionOf } from "../coveredMatch/unlikely.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { useRecordForm } from "./useRecordForm.js";

const formSchema = z.object({
  rows: z.array(z.object({ playerId: z.string(), minutes: minutesPlayedSchema.nullable() })),
});

/** `rows` are the appearances, each with its overridden `minutes`, or null for the computed ones. */
export function useMinutesForm() {
  const { match, record, enqueue } = useCoveredMatch();
  const { dialogs } = useServices();
  const form = useRecordForm(formSchema, {
    rows: appearancesOf({ match, record }).map((appearance) => ({
      ...appearance,
      minutes: record.minutesOverrides[appearance.playerId] ?? null,
    })),
  });
  const { rows } = form.formState.defaultValues;

  async function save(values) {
    const changedRows = values.rows.filter(({ minutes }, index) => minutes !== rows[index].minutes);
    const namedRows = changedRows.map((row) => ({ ...row, ...record.people[row.playerId] }));
    const question = longMinutesQuestionOf({ match, record }, namedRows);
    if (question && !(await dialogs.confirm(question))) throw invalidInput("Correggi i minuti.");
    enqueue(changedRows.map((row) => ({ type: "overrideMinutes", ...row })));
  }

  return { form, rows, save };
}
