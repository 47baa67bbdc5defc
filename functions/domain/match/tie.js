import { idSchema, wholeNumber, z } from "../schema.js";

export const USUAL_EXTRA_PERIOD = 15;

/** How a round decides its ties. `extraPeriodLength` is null where there is no extra time. */
export const tieRulesSchema = z.object({
  legs: z.literal([1, 2], "Scegli tra gara unica e andata e ritorno."),
  awayGoals: z.boolean().default(false),
  extraPeriodLength: wholeNumber("Durata di un supplementare", 1, 15).nullable().default(null),
  ifLevel: z.enum(["shootOut", "betterPlaced"], "Scegli che cosa decide in caso di parità."),
});

/** What a leg carries of its tie. In `firstLeg`, home and away are those of this match. */
export const matchTieSchema = z.strictObject({
  id: idSchema,
  name: z.string(),
  leg: z.literal([1, 2]),
  rules: tieRulesSchema,
  prize: z.enum(["nextRound", "title", "safety"]),
  betterPlacedId: idSchema.nullable(),
  firstLeg: z.strictObject({ homeScore: z.int(), awayScore: z.int() }).nullable(),
});

/** What a leg adds to its tie. Where both sides lose it by award, neither gains on the other. */
export function legScoreOf(match) {
  const { homeScore, awayScore, bothLose } = match.awarded ?? match;
  if (bothLose) return { homeScore: 0, awayScore: 0 };
  return { homeScore: homeScore ?? 0, awayScore: awayScore ?? 0 };
}

function aggregateOf(match) {
  const { firstLeg } = match.tie;
  if (!firstLeg) return null;
  const { homeScore, awayScore } = legScoreOf(match);
  return { homeScore: homeScore + firstLeg.homeScore, awayScore: awayScore + firstLeg.awayScore };
}

function wonOn(match, { homeScore, awayScore }, reason) {
  if (homeScore === awayScore) return null;
  return { winnerId: homeScore > awayScore ? match.homeTeamId : match.awayTeamId, reason };
}

function wonOnGoals(match) {
  const { firstLeg, rules } = match.tie;
  const score = legScoreOf(match);
  const total = aggregateOf(match) ?? score;
  if (match.extraTime && !match.awarded) return wonOn(match, total, "extraTime");
  if (!firstLeg) return wonOn(match, total, "score");

  const awayGoals = { homeScore: firstLeg.homeScore, awayScore: score.awayScore };
  const onAwayGoals = rules.awayGoals ? wonOn(match, awayGoals, "awayGoals") : null;
  return wonOn(match, total, "aggregate") ?? onAwayGoals;
}

function settleLevelTie(match) {
  const { rules, betterPlacedId } = match.tie;
  const shootOut = match.awarded ? null : match.shootOut;
  const isPastExtraTime = match.extraTime || shootOut || match.status === "finished";
  if (rules.extraPeriodLength && !isPastExtraTime) return { needs: "extraTime" };
  if (rules.ifLevel === "betterPlaced" && betterPlacedId) {
    return { winnerId: betterPlacedId, reason: "betterPlaced" };
  }
  return (shootOut && wonOn(match, shootOut, "shootOut")) ?? { needs: "shootOut" };
}

function verdictOf(match) {
  const { leg, rules, firstLeg } = match.tie;
  if (leg < rules.legs) return { needs: "secondLeg" };
  if (leg === 2 && !firstLeg) return { needs: "firstLeg" };
  if (match.awarded?.bothLose) return { reason: "bothLose" };
  return wonOnGoals(match) ?? settleLevelTie(match);
}

/**
 * How a leg leaves its tie if play stops now: `{ aggregate, winnerId, reason, needs }`. It has a
 * winner and the reason, or what it still needs. Null for a match that is no leg of a tie.
 */
export function decideTie(match) {
  if (!match.tie) return null;
  const undecided = { aggregate: aggregateOf(match), winnerId: null, reason: null, needs: null };
  return { ...undecided, ...verdictOf(match) };
}
