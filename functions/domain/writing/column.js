import { isPlayerGoal, timelineOf } from "../match/events.js";
import { matchdaySchema } from "../match/fixture.js";
import { bestFirst, performancesOf } from "../match/rating.js";
import { sideOf, teamOn } from "../match/sides.js";
import { hasNoRepeats, idSchema, seasonSchema, z } from "../schema.js";
import { categorySchema } from "../teams/categories.js";
import { bodySchema, titleSchema } from "./report.js";

export const COLUMN_LABELS = { top5plus1: "Top 5+1", gemme: "Gemme" };

/** A Top 5+1 has exactly this many, the last being its "+1". */
export const MAX_COLUMN_PLAYERS = 6;

const SIX_PLAYERS = "6 giocatori richiesti";
const MAX_EXCERPT_LENGTH = 180;
const SUGGESTED_BY_RATING = 12;
const SUGGESTED_BY_GOALS = 8;

const competitionIdSchema = idSchema.nullable().default(null);

/** Where a Top 5+1 is filed. With no competition it spans the gironi of its category. */
export const filingSchema = z.object({
  category: categorySchema,
  season: seasonSchema,
  matchday: matchdaySchema,
  competitionId: competitionIdSchema,
});

const top5plus1Schema = filingSchema.extend({
  kind: z.literal("top5plus1"),
  playerIds: z
    .array(idSchema, SIX_PLAYERS)
    .refine((ids) => ids.length === MAX_COLUMN_PLAYERS && hasNoRepeats(ids), SIX_PLAYERS),
  title: titleSchema,
  body: bodySchema,
});

const gemmeSchema = z.object({
  kind: z.literal("gemme"),
  category: categorySchema.nullable().default(null),
  season: seasonSchema.nullable().default(null),
  matchday: matchdaySchema.nullable().default(null),
  competitionId: competitionIdSchema,
  playerIds: z
    .array(idSchema, "Scegli almeno un giocatore.")
    .min(1, "Scegli almeno un giocatore.")
    .max(MAX_COLUMN_PLAYERS, `Al massimo ${MAX_COLUMN_PLAYERS} giocatori.`)
    .refine(hasNoRepeats, "Un giocatore è elencato due volte."),
  title: titleSchema,
  body: bodySchema,
});

export const columnSchema = z.discriminatedUnion(
  "kind",
  [top5plus1Schema, gemmeSchema],
  "Scegli tra Top 5+1 e Gemme.",
);

/** The first paragraph, cut after a whole word when it is long. */
export function excerptOf(body) {
  const characters = [...body.split("\n")[0].trim()];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join("");
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.replace(/\s+\S*$/, "")}…` : excerpt;
}

/** The document that anyone may read, or null while the entry is a draft. */
export function publicColumnOf({ published }) {
  return published && { ...published, excerpt: excerptOf(published.body) };
}

/** Who was rated or scored in a finished match. Most leagues have scorers and no line-ups. */
function candidatesIn(state) {
  const { match, record } = state;
  if (match.status !== "finished") return [];

  const goals = timelineOf(record).filter(
    (event) => isPlayerGoal(event) && event.playerId !== null,
  );
  const rated = performancesOf(state).filter(({ rating }) => rating !== null);
  const teamIds = new Map([...rated, ...goals].map(({ playerId, teamId }) => [playerId, teamId]));
  return [...teamIds].map(([id, teamId]) => {
    const performance = rated.find(({ playerId }) => playerId === id);
    return {
      id,
      name: record.people[id].name,
      teamName: teamOn(match, sideOf(match, teamId)).name,
      rating: performance?.rating ?? null,
      minutesPlayed: performance?.minutesPlayed ?? null,
      goals: goals.filter(({ playerId }) => playerId === id).length,
    };
  });
}

/** The best-rated players of a matchday's matches, then its top scorers, each listed once. */
export function suggestedPlayers(states) {
  const candidates = bestFirst(states.flatMap(candidatesIn));
  const bestRated = candidates.filter(({ rating }) => rating !== null);
  const scorers = candidates
    .filter(({ goals }) => goals > 0)
    .sort((first, second) => second.goals - first.goals);

  const suggested = [
    ...bestRated.slice(0, SUGGESTED_BY_RATING),
    ...scorers.slice(0, SUGGESTED_BY_GOALS),
  ];
  const ids = suggested.map(({ id }) => id);
  return suggested.filter(({ id }, index) => ids.indexOf(id) === index);
}
