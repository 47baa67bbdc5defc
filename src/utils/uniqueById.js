import { groupsOf } from "../../functions/domain/groupBy.js";

/** The first item with each id, in order. */
export function uniqueById(items) {
  return groupsOf(items, ({ id }) => id).map(([first]) => first);
}
