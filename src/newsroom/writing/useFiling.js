import { useWatch } from "react-hook-form";
import { filingSchema } from "../../../functions/domain/writing/column.js";
import { useSettledValue } from "../../hooks/useSettledValue.js";

/** Where the form files its Top 5+1, or undefined while that is incomplete. */
export function useFiling() {
  const [category, season, typedMatchday, competitionId] = useWatch({
    name: ["category", "season", "matchday", "competitionId"],
  });
  const matchday = useSettledValue(typedMatchday);
  return filingSchema.safeParse({ category, season, matchday, competitionId }).data;
}
