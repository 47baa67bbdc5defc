import { applyAll } from "../../domain/match/applyCommand.js";
import { commandSchema, playerIdsNamedBy } from "../../domain/match/commandSchema.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { requireEditorClaim, requireEditorRole, requireOwner, roleRef } from "../../lib/guards.js";
import { changeMatch } from "../../storage/changeMatch.js";
import { withoutAliases } from "../../storage/playerAliases.js";

const MAX_COMMANDS = 100;
const MAX_MATCHES = 10;

const inputSchema = z.object({
  matchId: idSchema,
  commands: z
    .array(commandSchema)
    .min(1, "Non c'è niente da salvare.")
    .max(MAX_COMMANDS, `Al massimo ${MAX_COMMANDS} operazioni alla volta.`),
});

const groupSchema = z.object({
  matches: z.array(inputSchema).max(MAX_MATCHES, `Al massimo ${MAX_MATCHES} partite alla volta.`),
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

/**
 * `applyCommands` for several matches, each on its own. It replies with the ids of those that took
 * their commands. The phone sends any other again alone, which gives the reason and logs a fault.
 */
export async function applyToMatches(context, request) {
  requireEditorClaim(request);
  const { matches } = parseInput(groupSchema, request.data);

  const outcomes = await Promise.allSettled(
    request.data.matches.map((data) => applyCommands(context, { ...request, data })),
  );
  const applied = matches.filter((match, index) => outcomes[index].status === "fulfilled");
  return { appliedIds: applied.map(({ matchId }) => matchId) };
}
