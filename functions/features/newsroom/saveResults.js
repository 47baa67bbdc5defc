import { commandSchema } from "../../domain/match/commandSchema.js";
import { Refusal } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { requireEditor } from "../../lib/guards.js";
import { applyCommands } from "../matches/applyCommands.js";
import { mapConcurrently } from "./mapConcurrently.js";

const MAX_ROWS = 60;

const rowSchema = z.object({
  matchId: idSchema,
  command: commandSchema.refine(({ type }) => type === "recordResult", "Serve un risultato."),
});

const inputSchema = z.object({
  rows: z
    .array(rowSchema)
    .min(1, "Non c'è niente da salvare.")
    .max(MAX_ROWS, `Al massimo ${MAX_ROWS} risultati alla volta.`),
});

/**
 * Records each row's result on its own, so that one which is refused does not cost the others.
 * Replies with the message for each refused row, by match id.
 */
export async function saveResults(context, request) {
  await requireEditor(context, request);
  const { rows } = parseInput(inputSchema, request.data);

  const refusals = {};
  await mapConcurrently(rows, async ({ matchId, command }) => {
    try {
      await applyCommands(context, { ...request, data: { matchId, commands: [command] } });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals[matchId] = error.message;
    }
  });
  return { refusals };
}
