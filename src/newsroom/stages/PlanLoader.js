import { hashKey } from "@tanstack/react-query";
import { useState } from "react";
import { competitionSource } from "../../football/competitions/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { FormLoader } from "../forms/FormLoader.js";
import { useBracket, usePlan, useSavePlan } from "./useStages.js";

/** What a form relies on: its own stage, and any with the name of one that it adds. */
function basisOf({ stages }, { stageId, addedName }) {
  return hashKey(stages.filter(({ id, name }) => id === stageId || name === addedName));
}

// A save is refused only if its basis has changed since the form opened.
function OpenForm({ Form, competition, plan, ...props }) {
  const [openedOn] = useState(plan);
  const save = useSavePlan(competition, plan);

  function saveStages(stages) {
    const added = stages.find(({ id }) => !plan.stages.some((stage) => stage.id === id));
    const change = { stageId: props.stageId, addedName: added?.name };
    const isUnchanged = basisOf(plan, change) === basisOf(openedOn, change);
    return save({ stages }, isUnchanged ? plan.version : openedOn.version);
  }

  // A draw that the phone kept from an older plan must not come back over a newer one.
  const keptId = [competition.id, openedOn.version, props.stageId, props.roundId].join(":");
  return (
    <Form
      competition={competition}
      plan={plan}
      saveStages={saveStages}
      keptId={keptId}
      {...props}
    />
  );
}

/**
 * Opens a `Form` on a competition's stages: `competition`, `plan`, `bracket`, `saveStages`, and a
 * `keptId` for `useKeptForm`.
 */
export function PlanLoader({ title, competitionId, ...props }) {
  const competition = useFirestoreQuery(competitionSource(competitionId));
  const plan = usePlan(competitionId);
  const bracket = useBracket(competitionId);
  const query = [competition, bracket].find(({ data }) => !data);

  return (
    <FormLoader title={title} query={query ?? plan}>
      {(latestPlan) =>
        competition.data && (
          <OpenForm
            title={title}
            competition={competition.data}
            plan={latestPlan}
            bracket={bracket.data}
            {...props}
          />
        )
      }
    </FormLoader>
  );
}
