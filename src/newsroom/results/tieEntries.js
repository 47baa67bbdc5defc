import { shootOutSchema } from "../../../functions/domain/match/commandSchema.js";
import { allowsExtraTime, takesShootOut } from "../../../functions/domain/match/deciders.js";
import { SIDES } from "../../../functions/domain/match/sides.js";
import { decideTie } from "../../../functions/domain/match/tie.js";

// The entry of a tie's leg may also have `extraTime`, and a shoot-out's score as typed.

export const SHOOT_OUT_FIELDS = { home: "homeShootOut", away: "awayShootOut" };

export function tieFieldsOf({ extraTime, shootOut }) {
  return {
    extraTime: Boolean(extraTime),
    homeShootOut: String(shootOut?.homeScore ?? ""),
    awayShootOut: String(shootOut?.awayScore ?? ""),
  };
}

export function hasScore(entry) {
  return SIDES.every((side) => entry[side] !== "");
}

/** Until the desk says otherwise, a tie that ended level had the extra time of its round. */
function playedScoreOf({ match, entry }) {
  const score = { homeScore: Number(entry.home), awayScore: Number(entry.away) };
  const inPlay = { ...match, ...score, status: "live", shootOut: null };
  const isLikely = Boolean(match.extraTime) || decideTie(inPlay)?.needs === "extraTime";
  return { ...score, extraTime: allowsExtraTime(match) && (entry.extraTime ?? isLikely) };
}

export function asksForShootOut(row) {
  return hasScore(row.entry) && takesShootOut(row.match, playedScoreOf(row));
}

function typedShootOutOf(row) {
  if (!asksForShootOut(row)) return [];
  return SIDES.map((side) => row.entry[SHOOT_OUT_FIELDS[side]])
    .filter(Boolean)
    .map(Number);
}

/** The `{ homeScore, awayScore, extraTime, shootOut }` of a row that has both scores. */
export function resultOfRow(row) {
  const [homeScore, awayScore] = typedShootOutOf(row);
  const shootOut = awayScore === undefined ? null : { homeScore, awayScore };
  return { ...playedScoreOf(row), shootOut };
}

/** The row's match as it would be once saved. */
export function matchOfRow(row) {
  return { ...row.match, ...resultOfRow(row), status: "finished" };
}

export function shootOutFaultOf(row) {
  if (typedShootOutOf(row).length === 1) return "Mancano i rigori di una delle due squadre.";
  const check = shootOutSchema.nullable().safeParse(resultOfRow(row).shootOut);
  return check.error?.issues[0].message ?? null;
}
