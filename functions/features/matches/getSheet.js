import { notAllowed } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { requireEditor } from "../../lib/guards.js";
import { readMatchState } from "./changeMatch.js";

const inputSchema = z.object({ matchId: idSchema });

/** A match's `{ match, sheet }`, for the editors who work on it. */
export async function getSheet(context, request) {
  const editorId = await requireEditor(context, request);
  const { matchId } = parseInput(inputSchema, request.data);

  const state = await readMatchState(context.db, matchId);
  if (!state.match.editorIds.includes(editorId)) {
    throw notAllowed("Questa partita è affidata a un altro redattore.");
  }
  return state;
}
