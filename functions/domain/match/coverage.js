import { isSameFixture } from "../competitions/schedule.js";
import { notAllowed } from "../refusal.js";
import { idSchema, z } from "../schema.js";

/** The three parts of a match, by the field that names the owner of each. */
export const PART_LABELS = {
  ownerId: "Diretta e risultato",
  reportOwnerId: "Cronaca e pagelle",
  mediaOwnerId: "Foto e video",
};

export const PARTS = Object.keys(PART_LABELS);

/** An editor for each part. Null gives it back to the competition's owner; one left out stays. */
export const assigneesSchema = z.object({
  ownerId: idSchema.nullish(),
  reportOwnerId: idSchema.nullish(),
  mediaOwnerId: idSchema.nullish(),
});

export function partsOwnedBy(editorId, match) {
  return PARTS.filter((part) => match[part] === editorId);
}

function isSameAward(first, second) {
  return ["homeScore", "awayScore", "bothLose"].every((name) => first?.[name] === second?.[name]);
}

/** Assigning a match gives away neither its place in the competition nor the judge's decision. */
export function requireDeskDecisionsKept(before, after, editorId) {
  if (editorId === before.competitionOwnerId) return;
  if (before.competitionId !== after.competitionId || !isSameFixture(before, after)) {
    throw notAllowed("Competizione, squadre e giornata le cambia solo chi cura la competizione.");
  }
  if (!isSameAward(before.awarded, after.awarded)) {
    throw notAllowed("Un risultato a tavolino lo dà o lo toglie solo chi cura la competizione.");
  }
}
