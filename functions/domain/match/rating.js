import { invalidInput } from "../refusal.js";
import { idSchema, optionalText, z } from "../schema.js";
import { isPlayerGoal, isSendingOff, timelineOf } from "./events.js";
import { withRecord } from "./matchRecord.js";
import { appearancesOf } from "./pitch.js";
import { requireStatus } from "./status.js";

const MIN_RATINGS_FOR_AVERAGE = 3;
const MAX_RATINGS = 100;
export const MAX_COMMENT_LENGTH = 200;

/** Every rating there is: 1 to 10 in halves. No rating, "s.v.", is null. */
export const RATINGS = Array.from({ length: 19 }, (_, index) => 1 + index / 2);

export const ratingSchema = z.literal(RATINGS, "Il voto va da 1 a 10, a passi di 0,5.").nullable();

/** Ratings by player id. */
export const ratingsSchema = z
  .record(idSchema, ratingSchema, "Serve un voto per ogni giocatore indicato.")
  .refine(
    (ratings) => Object.keys(ratings).length <= MAX_RATINGS,
    `Al massimo ${MAX_RATINGS} voti alla volta.`,
  );

/** The line of "giudizio" that goes with a rating, by player id. A blank one is null. */
export const ratingCommentsSchema = z
  .record(
    idSchema,
    optionalText("Giudizio", MAX_COMMENT_LENGTH),
    "Serve un giudizio per ogni giocatore indicato.",
  )
  .refine(
    (comments) => Object.keys(comments).length <= MAX_RATINGS,
    `Al massimo ${MAX_RATINGS} giudizi alla volta.`,
  );

/** The mean of the ratings that are not null, rounded half up to 2 decimals; null under 3 of them. */
export function averageRating(ratings) {
  const given = ratings.filter((rating) => rating !== null);
  if (given.length < MIN_RATINGS_FOR_AVERAGE) return null;

  // Hundredths are whole numbers before the division, so an exact half is not lost to binary.
  const hundredths = given.reduce((sum, rating) => sum + rating * 100, 0);
  return Math.round(hundredths / given.length) / 100;
}

function withChanges(state, byPlayer, changes) {
  const playedIds = appearancesOf(state).map(({ playerId }) => playerId);
  const changed = { ...byPlayer };

  for (const [playerId, value] of Object.entries(changes)) {
    if (value === null) {
      delete changed[playerId];
    } else if (playedIds.includes(playerId)) {
      changed[playerId] = value;
    } else {
      const name = state.record.people[playerId]?.name ?? "Un giocatore";
      const message = `${name} non è sceso in campo: non può avere un voto.`;
      throw invalidInput(message, `ratings.${playerId}`);
    }
  }
  return changed;
}

/** A match with the given ratings and comments set, or taken away by null. The others stay. */
export function withRatings(state, ratings, comments = {}) {
  const { match, record } = state;
  requireStatus(match, ["finished"], "dare i voti");
  const rated = withRecord(state, { ratings: withChanges(state, record.ratings, ratings) });
  if (Object.keys(comments).length === 0) return rated;
  return withRecord(rated, { ratingComments: withChanges(state, record.ratingComments, comments) });
}

/** The Appearances of a finished match, each with the comment, goals and cards that explain its rating. */
export function performancesOf(state) {
  if (state.match.status !== "finished") return [];

  const timeline = timelineOf(state.record);
  return appearancesOf(state).map(({ matchId, computedMinutes, ...appearance }) => {
    const events = timeline.filter(({ playerId }) => playerId === appearance.playerId);
    return {
      ...appearance,
      comment: state.record.ratingComments?.[appearance.playerId] ?? null,
      goals: events.filter(isPlayerGoal).length,
      booked: events.some(({ type }) => type === "yellow"),
      sentOff: events.some(isSendingOff),
    };
  });
}

/** The highest rating first; goals, then minutes, part equal ratings. */
export function bestFirst(performances) {
  return [...performances].sort(
    (first, second) =>
      (second.rating ?? 0) - (first.rating ?? 0) ||
      second.goals - first.goals ||
      second.minutesPlayed - first.minutesPlayed,
  );
}
