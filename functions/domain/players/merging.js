import { versionAfter } from "../versioning.js";
import { hiddenPlayer, sortNameOf } from "./player.js";

// What may be unknown of a player, with the value that says so.
const UNKNOWN = { firstName: null, birthYear: null, position: null, photoUrl: null, strengths: [] };

const areEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);
const without = (ids, unwanted) => ids.filter((id) => !unwanted.includes(id));

function changed(player, changes) {
  const next = { ...player, ...changes, ...versionAfter(player) };
  return { ...next, sortName: sortNameOf(next) };
}

/** The fields that `kept` lacks and takes from `gone`. */
export function fieldsFilledBy(gone, kept) {
  const knows = (player, field) => !areEqual(player[field], UNKNOWN[field]);
  const fields = Object.keys(UNKNOWN).filter((field) => knows(gone, field) && !knows(kept, field));
  return kept.hidden ? without(fields, ["photoUrl"]) : fields;
}

/** `kept`, once `gone` has turned out to be the same person. */
export function mergedPlayer(kept, gone) {
  const merged = changed(kept, {
    ...Object.fromEntries(fieldsFilledBy(gone, kept).map((field) => [field, gone[field]])),
    archived: kept.archived && gone.archived,
    distinctFrom: without([...kept.distinctFrom, ...gone.distinctFrom], [kept.id, gone.id]),
    mergedIds: [...(kept.mergedIds ?? []), gone.id, ...(gone.mergedIds ?? [])],
  });
  return kept.hidden || gone.hidden ? hiddenPlayer(merged) : merged;
}

/**
 * The `{ kept, gone }` of a merge that is undone. A field that was edited since stays. If the merged
 * player is hidden both are, since it is not known whose family asked.
 */
export function unmergedPlayers(merged, { gone, filledFields }) {
  const takenBack = filledFields.filter((field) => areEqual(merged[field], gone[field]));
  const goneIds = [gone.id, ...gone.aliases];
  return {
    kept: changed(merged, {
      ...Object.fromEntries(takenBack.map((field) => [field, UNKNOWN[field]])),
      aliases: without(merged.aliases, goneIds),
      mergedIds: without(merged.mergedIds, goneIds),
    }),
    gone: changed(gone, {
      ownerId: merged.ownerId,
      hidden: gone.hidden || merged.hidden,
      photoUrl: takenBack.includes("photoUrl") ? gone.photoUrl : null,
      distinctFrom: [...gone.distinctFrom, merged.id],
    }),
  };
}
