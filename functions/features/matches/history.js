import { isDeepStrictEqual } from "node:util";
import { idSchema, parseInput, wholeNumber, z } from "../../domain/schema.js";
import { readAll } from "../../lib/documents.js";
import { requireEditor, requireOwnerOrDesk } from "../../lib/guards.js";
import { readChanges } from "../../storage/matchHistory.js";
import { readMatchState } from "../../storage/readMatches.js";

const CHANGES_PER_PAGE = 20;

export const revisionSchema = wholeNumber("Modifica", 1, 1_000_000);

const inputSchema = z.object({ matchId: idSchema, revision: revisionSchema.nullish() });

async function readPlayerNames(db, changes) {
  const events = changes.flatMap(({ before, after }) => [...before.events, ...after.events]);
  const ids = [...new Set(events.map(({ playerId }) => playerId))].filter(Boolean);
  const references = ids.map((id) => db.collection("players").doc(id));
  const players = (await readAll(db, references)).filter(Boolean);
  return Object.fromEntries(players.map(({ id, name }) => [id, name]));
}

/**
 * A page of a match's `changes`, newest first, starting at `revision` or at the last one.
 * `nextRevision` starts the next page, and `playerNames` has today's public name of each player.
 */
export async function getHistory(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { matchId, revision } = parseInput(inputSchema, request.data);
  const state = await readMatchState(db, matchId);
  requireOwnerOrDesk(state.match, editorId);

  const newest = revision ?? state.record.revision;
  const found = await readChanges(db, state, { newest, count: CHANGES_PER_PAGE + 1 });
  // A change that only gave a player a new id has nothing to show.
  const changes = found
    .slice(0, CHANGES_PER_PAGE)
    .filter(({ before, after }) => !isDeepStrictEqual(before, after));
  return {
    changes,
    nextRevision: found[CHANGES_PER_PAGE]?.revision ?? null,
    playerNames: await readPlayerNames(db, changes),
  };
}
