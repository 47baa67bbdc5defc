import { useState } from "react";
import { planSchema } from "../../../functions/domain/stages/plan.js";
import { unpackBracket } from "../../../functions/domain/stages/publicBracket.js";
import { bracketSource } from "../../football/competitions/queries.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { useCall } from "../../hooks/useServer.js";
import { newId } from "../../lib/newId.js";
import { stagePlanSource } from "./queries.js";

const NO_PLAN = { ...planSchema.parse({}), version: 0 };

export function usePlan(competitionId) {
  return useLiveQuery(stagePlanSource(competitionId), { select: (plan) => plan ?? NO_PLAN });
}

export function useBracket(competitionId) {
  return useLiveQuery(bracketSource(competitionId), { select: unpackBracket });
}

/** Gives `save(fields, version)`, which the server refuses if the plan has a newer version. */
export function useSavePlan(competition, plan) {
  const call = useCall();
  const [formId] = useState(newId);
  return (fields, version = plan.version) =>
    call("newsroom.saveStages", { id: competition.id, version, formId, fields });
}
