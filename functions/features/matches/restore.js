import { groundOf } from "../../domain/match/fixture.js";
import { namedPlayerIds, withMatch, withRecord } from "../../domain/match/matchRecord.js";
import { isLive, requireLiveCoverage } from "../../domain/match/status.js";
import { notFound, notPossibleNow } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { versionAfter } from "../../domain/versioning.js";
import { readEntity } from "../../lib/entities.js";
import { requireEditor, requireOwner } from "../../lib/guards.js";
import {
  differenceBetween,
  PAIRING_FIELDS,
  pick,
  RESTORED_FIELDS,
  stateBefore,
} from "../../lib/matchDifference.js";
import { changeMatch } from "../../storage/changeMatch.js";
import { withGroundCopied } from "../../storage/clubCopies.js";
import { readChanges } from "../../storage/matchHistory.js";
import { readPeople } from "../../storage/readMatches.js";
import { revisionSchema } from "./history.js";

const MAX_CHANGES_BACK = 1000;

const inputSchema = z.object({ matchId: idSchema, revision: revisionSchema });

async function readStateBefore(db, state, revision) {
  const range = { newest: state.record.revision, oldest: revision, count: MAX_CHANGES_BACK };
  const changes = await readChanges(db, state, range);
  if (changes.at(-1)?.revision !== revision) {
    throw notFound(`Questa modifica non è tra le ultime ${MAX_CHANGES_BACK} della partita.`);
  }
  return changes.reduce(stateBefore, state);
}

function requireSamePairing(match, earlier) {
  if (PAIRING_FIELDS.some((field) => match[field] !== earlier[field])) {
    throw notPossibleNow("Da allora sono cambiate le squadre o la competizione della partita.");
  }
}

// The report and the ratings have an owner of their own. They go only with the result, as they do
// when a match is cleared, and ratings that went that way come back.
function restored(state, earlier, editorId) {
  const { match, record } = state;
  const staysPlayed = ["finished", "suspended"].includes(earlier.match.status);
  const keepsRatings = staysPlayed && match.hasRatings && editorId !== match.reportOwnerId;
  return {
    match: {
      ...match,
      ...pick(earlier.match, RESTORED_FIELDS),
      reportPublishedAt: staysPlayed ? match.reportPublishedAt : null,
    },
    record: { ...earlier.record, ratings: keepsRatings ? record.ratings : earlier.record.ratings },
  };
}

// The history holds which ground was chosen, and not its copy, which may have been corrected since.
async function readGroundFields(source, match, current) {
  if (match.groundId === current.groundId && match.venue === current.venue) return {};

  const { ground } = await withGroundCopied(source, { ...match, ground: null });
  if (ground) return { ground };
  const competition = await readEntity(source, "competition", match.competitionId);
  return { groundId: null, ground: groundOf({ ...match, ground: null }, competition) };
}

/** The `{ match, record }` to store so that a match is as before the change with `revision`. */
export async function readRestoredState(source, state, { revision, editorId }) {
  const earlier = await readStateBefore(source.db, state, revision);
  requireSamePairing(state.match, earlier.match);
  if (isLive(earlier.match) && !isLive(state.match)) requireLiveCoverage(state.match);
  const next = restored(state, earlier, editorId);
  if (!differenceBetween(state, next)) return state;

  const playerIds = namedPlayerIds(next.record);
  const people = await readPeople(source, playerIds);
  if (playerIds.some((id) => !people[id])) {
    throw notFound("Uno dei giocatori di allora è stato eliminato.");
  }
  const ground = await readGroundFields(source, next.match, state.match);
  return withMatch(withRecord(next, { people }), { ...ground, ...versionAfter(state.match) });
}

/** Puts a match back as it was before the change with `revision`. That is a change too. */
export async function restore(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { matchId, revision } = parseInput(inputSchema, request.data);

  await changeMatch({ ...context, cause: "restore" }, matchId, (state, { transaction }) => {
    requireOwner(state.match.ownerId, editorId);
    return readRestoredState({ db, reader: transaction }, state, { revision, editorId });
  });
}
