import { useState } from "react";
import { competitionSource } from "../../football/competitions/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { FormLoader } from "../forms/FormLoader.js";
import { useBracket, usePlan, useSavePlan } from "./useStages.js";

function OpenForm({ Form, competition, latestPlan, ...props }) {
  const [plan] = useState(latestPlan);
  const save = useSavePlan(competition, plan);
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
            latestPlan={latestPlan}
            bracket={bracket.data}
            {...props}
          />
        )
      }
    </FormLoader>
  );
}
