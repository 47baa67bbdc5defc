import { notFound } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { playersNamedIn } from "../../domain/writing/report.js";
import { requireEntitlement } from "../../lib/guards.js";
import { readReport } from "./reportDrafts.js";

const inputSchema = z.object({ matchId: idSchema });

/** A published report, with the match's `players`, whose names the app links in the text. */
export async function getReport(context, request) {
  await requireEntitlement(context, request);
  const { matchId } = parseInput(inputSchema, request.data);

  const { record, draft } = await readReport(context.db, matchId);
  if (!draft?.published) throw notFound("La cronaca di questa partita non è pubblicata.");

  return { ...draft.published, players: playersNamedIn(record) };
}
