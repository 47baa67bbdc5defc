import { notAllowed } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { requireEditor } from "../../lib/guards.js";
import { readMatchState } from "./changeMatch.js";
import { readLastLineups } from "./lastLineups.js";

const inputSchema = z.object({ matchId: idSchema });

/**
 * A match's `{ match, record, lastLineups }`, for the editors who work on it. The last line-ups come
 * along because they are needed at the ground, where there may be no signal to ask for them.
 * `serverTime` tells the phone how far off its own clock is.
 */
export async function getRecord(context, request) {
  const editorId = await requireEditor(context, request);
  const { matchId } = parseInput(inputSchema, request.data);

  const state = await readMatchState(context.db, matchId);
  if (!state.match.editorIds.includes(editorId)) {
    throw notAllowed("Questa partita è affidata a un altro redattore.");
  }
  const lastLineups = await readLastLineups(context.db, state);
  return { ...state, lastLineups, serverTime: context.now() };
}
