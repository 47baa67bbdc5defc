import { lineupSchema, refereeSchema } from "../../../functions/domain/match/commandSchema.js";
import { mergedLineup } from "../../../functions/domain/match/mergeEdits.js";
import { namedLineupOf } from "../../../functions/domain/match/namedLineup.js";
import { SIDES } from "../../../functions/domain/match/sides.js";
import { starterSwapsOf } from "../../../functions/domain/match/starterSwaps.js";
import { invalidInput } from "../../../functions/domain/refusal.js";
import { z } from "../../../functions/domain/schema.js";
import { useServices } from "../../hooks/useServices.js";
import { commandsForChanges } from "../coveredMatch/lineupDraft.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { useRecordForm } from "./useRecordForm.js";

const formSchema = z.object({ home: lineupSchema, away: lineupSchema, referee: refereeSchema });

function valuesOf({ lineups, people, referee }, refused) {
  const values = {
    home: namedLineupOf(lineups.home, people),
    away: namedLineupOf(lineups.away, people),
    referee,
  };
  if (refused) {
    const { side } = refused.command;
    const lineup = mergedLineup(lineups[side], refused.command);
    values[side] = namedLineupOf(lineup, { ...refused.people, ...people });
  }
  return values;
}

function swapQuestionOf(record, commands, players) {
  const lines = commands
    .filter(({ type }) => type === "setLineup")
    .flatMap((command) => {
      const { side } = command;
      return starterSwapsOf(record, side, mergedLineup(record.lineups[side], command));
    })
    .map(({ wrongId, rightId }) => {
      const right = players.find(({ id }) => id === rightId);
      return `Cambio, gol, cartellini e voto di ${record.people[wrongId].name} passano a ${right.name}.`;
    });
  if (lines.length === 0) return null;
  return { title: "Correggere il titolare?", message: lines.join("\n"), confirmLabel: "Correggi" };
}

/** Both line-ups and the referee as one form. `refused` is the outbox entry of a line-up to repair. */
export function useLineupsForm(refused) {
  const { record, enqueue, repair } = useCoveredMatch();
  const { dialogs } = useServices();
  const form = useRecordForm(formSchema, valuesOf(record, refused));
  const { defaultValues } = form.formState;

  async function save(values) {
    const players = SIDES.flatMap((side) => form.getValues(`${side}.players`)).map(
      ({ playerId, name }) => ({ id: playerId, name }),
    );
    const repairedSide = refused?.command.side ?? null;
    if (refused) repair(refused, { lineup: values[repairedSide], base: null }, players);
    const commands = commandsForChanges(defaultValues, values).filter(
      ({ side }) => side !== repairedSide,
    );
    const question = swapQuestionOf(record, commands, players);
    if (question && !(await dialogs.confirm(question))) {
      throw invalidInput("Distinte non salvate: controlla i titolari.");
    }
    enqueue(commands, players);
  }

  return { form, save };
}
