import { hashKey } from "@tanstack/react-query";
import { useState } from "react";
import { competitionSource } from "../../football/competitions/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { FormLoader } from "../forms/FormLoader.js";
import { useBracket, usePlan, useSavePlan } from "./useStages.js";

// A form changes one stage, so its save is refused only if that one has changed since it opened.
function OpenForm({ Form, competition, plan, ...props }) {
  const [openedOn] = useState(plan);
  const hashOfStageIn = ({ stages }) => hashKey([stages.find(({ id }) => id === props.stageId)]);
  const isStageUnchanged = hashOfStageIn(plan) === hashOfStageIn(openedOn);
  const save = useSavePlan(competition, isStageUnchanged ? plan : openedOn);
  const saveStages = (stages) => save({ stages });
  return <Form competition={competition} plan={plan} saveStages={saveStages} {...props} />;
}

/** Opens a `Form` on a competition's stages: `competition`, `plan`, `bracket` and `saveStages`. */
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
