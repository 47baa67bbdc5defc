import {
  requirePossibleUpdates,
  updateChangeSchema,
  withUpdateChanged,
  withUpdatesCounted,
} from "../../domain/match/commentary.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { requireEditor, requireEntitlement, requireOwner } from "../../lib/guards.js";
import { changeMatch } from "../../storage/changeMatch.js";
import { commentaryRef, indexCommentary, readUpdates } from "../../storage/commentaries.js";
import { readMatchState } from "../../storage/readMatches.js";

const REMEMBERED_CHANGES = 500;

const getSchema = z.object({ matchId: idSchema });
const saveSchema = updateChangeSchema.extend({ matchId: idSchema });

export async function getUpdates(context, request) {
  const { db } = context;
  await requireEntitlement(context, request);
  const { matchId } = parseInput(getSchema, request.data);

  return readUpdates(db, await readMatchState(db, matchId));
}

/** For the match's owner. It replies with `{ match, record, updates, serverTime }`. */
export async function saveUpdate(context, request) {
  const { db, now } = context;
  const editorId = await requireEditor(context, request);
  const { matchId, ...change } = parseInput(saveSchema, request.data);
  const reference = commentaryRef(db, matchId);

  function save(state, { transaction, snapshots: [snapshot] }) {
    const { updates: stored = [], handledIds = [] } = snapshot.data() ?? {};
    requireOwner(state.match.ownerId, editorId);
    if (handledIds.includes(change.id)) return state;

    const updates = withUpdateChanged(stored, change, state.record);
    requirePossibleUpdates(updates, state.record);
    const remembered = [...handledIds, change.id].slice(-REMEMBERED_CHANGES);
    const commentary = { matchId, updates, handledIds: remembered };
    transaction.set(reference, commentary);
    indexCommentary({ db, writer: transaction }, commentary);
    return withUpdatesCounted(state, updates);
  }

  const state = await changeMatch(context, matchId, save, [reference]);
  return { ...state, updates: await readUpdates(db, state), serverTime: now() };
}
