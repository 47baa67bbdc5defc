import { nameKey } from "../../../functions/domain/search.js";
import { useSearch } from "../../football/search/useSearch.js";
import { useSettledValue } from "../../hooks/useSettledValue.js";

const MIN_LETTERS = 2;

/** The players of the whole region who match what is typed, but for those who are `known`. */
export function useOtherPlayers(typed, known) {
  const text = useSettledValue(typed);
  const enabled = nameKey(text).length >= MIN_LETTERS;
  const { data, error, fetchStatus } = useSearch("players", text, { enabled });
  const found = (enabled && data) || [];
  return {
    others: found.filter(({ id }) => !known.some((player) => player.id === id)),
    isOutOfReach: fetchStatus === "paused" || Boolean(error),
  };
}
