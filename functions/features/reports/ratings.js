import {
  performancesOf,
  ratingCommentsSchema,
  ratingsSchema,
  withRatings,
} from "../../domain/match/rating.js";
import { withNewIds } from "../../domain/players/aliases.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { requireEditor, requireEntitlement, requireOwner } from "../../lib/guards.js";
import { changeMatch } from "../../storage/changeMatch.js";
import { readNewIds } from "../../storage/playerAliases.js";
import { readMatchState } from "../../storage/readMatches.js";

const getSchema = z.object({ matchId: idSchema });
const saveSchema = z.object({
  matchId: idSchema,
  ratings: ratingsSchema,
  comments: ratingCommentsSchema.default({}),
});

/** Everyone who played, home side first, with their rating and comment or null. */
export async function getRatings(context, request) {
  await requireEntitlement(context, request);
  const { matchId } = parseInput(getSchema, request.data);

  return performancesOf(await readMatchState(context.db, matchId));
}

/** Changes only the players named, so an old form cannot undo ratings that it never touched. */
export async function saveRatings(context, request) {
  const editorId = await requireEditor(context, request);
  const { matchId, ratings, comments } = parseInput(saveSchema, request.data);

  await changeMatch(context, matchId, async (state, { transaction }) => {
    requireOwner(state.match.reportOwnerId, editorId);
    const unknownIds = Object.keys({ ...ratings, ...comments }).filter(
      (id) => !state.record.people[id],
    );
    const newIds = await readNewIds({ db: context.db, reader: transaction }, unknownIds);
    return withRatings(state, withNewIds(ratings, newIds), withNewIds(comments, newIds));
  });
}
