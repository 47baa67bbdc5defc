import { useWatch } from "react-hook-form";
import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { formatMatchday } from "../../football/matches/labels.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { useFiling } from "./useFiling.js";

/** What to tell the author of a Top 5+1 whose `matchday` or `players` are not of its category. */
export function useMisfitWarnings() {
  const filing = useFiling();
  const input = { ...filing, playerIds: useWatch({ name: "playerIds" }) };
  const { data } = useServerQuery("columns.findMisfits", input, { enabled: Boolean(filing) });
  if (!data) return {};

  const category = CATEGORY_LABELS[filing.category];
  const names = data.outsiders.map(
    (player) => `${player.name} (${CATEGORY_LABELS[player.category]})`,
  );
  const verb = names.length === 1 ? "risulta" : "risultano";
  return {
    matchday:
      !data.isMatchdayPlayed &&
      `${category} ${filing.season}: la ${formatMatchday(filing.matchday)} non ha partite giocate.`,
    players: names.length > 0 && `Non ${verb} in ${category}: ${names.join(", ")}.`,
  };
}
