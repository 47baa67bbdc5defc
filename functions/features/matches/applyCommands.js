import { applyAll } from "../../domain/match/applyCommand.js";
import { commandSchema, playerIdsNamedBy } from "../../domain/match/commandSchema.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { requireEditorClaim, requireEditorRole, requireOwner, roleRef } from "../../lib/guards.js";
import { changeMatch } from "../../storage/changeMatch.js";
import { withoutAliases } from "../../storage/playerAliases.js";

const MAX_COMMANDS = 100;

const inputSchema = z.object({
  matchId: idSchema,
  commands: z
    .array(commandSchema)
    .min(1, "Non c'è niente da salvare.")
    .max(MAX_COMMANDS, `Al massimo ${MAX_COMMANDS} operazioni alla volta.`),
});

/** Applies all of the commands or none, and replies with `{ match, record, serverTime }`. */
export async function applyCommands(context, request) {
  const { db, now } = context;
  const editorId = requireEditorClaim(request);
  const { matchId, commands } = parseInput(inputSchema, request.data);
  const playerIds = [...new Set(commands.flatMap(playerIdsNamedBy))];
  const playerRefs = playerIds.map((playerId) => db.collection("playerDetails").doc(playerId));

  async function change(state, { transaction, snapshots: [roleSnapshot, ...playerSnapshots] }) {
    await request.formatCheck;
    requireEditorRole(roleSnapshot.data());
    requireOwner(state.match.ownerId, editorId);
    const source = { db, reader: transaction };
    const current = await withoutAliases(source, { state, commands }, playerSnapshots);
    const circumstances = { editorId, now: now(), people: current.people };
    return applyAll(current.state, current.commands, circumstances);
  }

  // The role record is read with the match: a goal costs one read trip and one write trip.
  const state = await changeMatch(context, matchId, change, [roleRef(db, editorId), ...playerRefs]);
  return { ...state, serverTime: now() };
}
