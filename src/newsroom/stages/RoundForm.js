import { useState } from "react";
import { useWatch } from "react-hook-form";
import { hasLeague } from "../../../functions/domain/competitions/competition.js";
import { z } from "../../../functions/domain/schema.js";
import {
  KNOCK_OUT_NAME,
  numberedRoundName,
  usualRoundName,
} from "../../../functions/domain/stages/names.js";
import { roundSchema, withItem } from "../../../functions/domain/stages/plan.js";
import { ChoiceField, optionsOf } from "../../components/forms/ChoiceField.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { TextField } from "../../components/forms/TextField.js";
import { useKeptForm } from "../../components/forms/useKeptForm.js";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { newId } from "../../lib/newId.js";
import { datesFor } from "./dates.js";
import { entriesFor, undrawn } from "./draw.js";
import { DrawField } from "./DrawField.js";
import { RemovalRow } from "./RemovalRow.js";
import { LegDateFields, TieRulesFields } from "./TieRulesFields.js";
import { WalkoversField } from "./WalkoversField.js";

const HOSTS = optionsOf({ firstSide: "Prima sorteggiata", betterPlaced: "Meglio piazzata" });

const FIRST_ROUND = {
  rules: { legs: 1, awayGoals: false, extraPeriodLength: null, ifLevel: "shootOut" },
  host: "firstSide",
  pointsGap: null,
};

const TIES = {
  size: 2,
  maxSize: 2,
  newContest: () => ({ id: newId(), sides: [] }),
  titleOf: (tie, index) => `Sfida ${index + 1}`,
};

/** A new round has the rules of the one before, and may open a new stage. */
function openingOf({ stages }, stageId, roundId) {
  const newStage = { id: newId(), name: KNOCK_OUT_NAME, kind: "knockOut", rounds: [] };
  const stage = stages.find(({ id }) => id === stageId) ?? newStage;
  const previous = stage.rounds.at(-1) ?? FIRST_ROUND;
  const newRound = { ...previous, id: newId(), name: "", dates: [], ties: [] };
  return { stage, round: stage.rounds.find(({ id }) => id === roundId) ?? newRound };
}

/** A knock-out round with its draw. With no `roundId` it is the next of its stage. */
export function RoundForm({ title, stageId, roundId, saveStages, keptId, ...stored }) {
  const { competition, plan, bracket } = stored;
  const [{ stage, round }] = useState(() => openingOf(plan, stageId, roundId));
  const entries = entriesFor(stored, { stageId: stage.id, roundId: round.id });
  const hasPlaces = hasLeague(competition) || plan.stages.some(({ kind }) => kind === "groups");

  // Four ties are quarter-finals only if nobody else is still to play.
  function usualNameOf(ties) {
    const isWaiting = ({ side, isInPlay }) =>
      isInPlay && (side.type === "winner" || (side.type === "team" && !hasLeague(competition)));
    const number = withItem(stage.rounds, round).indexOf(round) + 1;
    const usualName = undrawn(entries, ties).some(isWaiting) ? null : usualRoundName(ties.length);
    return usualName ?? numberedRoundName(number);
  }

  function completed(values) {
    const name = values.name.trim() || usualNameOf(values.ties);
    return { ...values, name, dates: values.dates.slice(0, values.rules.legs) };
  }

  function saveRounds(rounds) {
    if (rounds.length > 0) return saveStages(withItem(plan.stages, { ...stage, rounds }));
    return saveStages(plan.stages.filter(({ id }) => id !== stage.id));
  }

  const form = useSchemaForm(z.preprocess(completed, roundSchema), {
    ...round,
    dates: datesFor(2, round.dates),
  });
  const kept = useKeptForm(form, "round", keptId);
  const ties = useWatch({ control: form.control, name: "ties" });

  return (
    <FormPage
      title={title}
      subtitle={competition.name}
      form={form}
      kept={kept}
      onSave={(changed) => saveRounds(withItem(stage.rounds, changed))}
    >
      <TextField name="name" label="Nome del turno" placeholder={usualNameOf(ties)} />
      <TieRulesFields hasPlaces={hasPlaces} />
      {hasPlaces && (
        <ChoiceField
          name="host"
          label="Gioca in casa"
          hint="Con due gare, la meglio piazzata ha in casa il ritorno."
          options={HOSTS}
        />
      )}
      <LegDateFields name="dates" />
      <DrawField
        name="ties"
        label="Sfide"
        hint="Tocca le squadre a due a due, prima quella di casa."
        entries={entries}
        shape={TIES}
      />
      <WalkoversField competition={competition} bracket={bracket} />
      {roundId && (
        <RemovalRow
          title="Elimina il turno"
          name={round.name}
          run={() => saveRounds(stage.rounds.filter(({ id }) => id !== roundId))}
        />
      )}
    </FormPage>
  );
}
