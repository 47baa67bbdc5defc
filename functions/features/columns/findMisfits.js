import { directoryIdOf, listingsIn } from "../../domain/competitions/directory.js";
import { playerStatsPath } from "../../domain/projections/statsPaths.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { entriesInOrder } from "../../domain/stats/entries.js";
import { filingSchema, MAX_COLUMN_PLAYERS } from "../../domain/writing/column.js";
import { readAll } from "../../lib/documents.js";
import { requireEditor } from "../../lib/guards.js";
import { playedMatchesOf } from "./suggestPlayers.js";

const inputSchema = filingSchema.extend({
  playerIds: z
    .array(idSchema)
    .max(MAX_COLUMN_PLAYERS, `Al massimo ${MAX_COLUMN_PLAYERS} giocatori.`),
});

async function readCompetitionIds(db, { category, season }) {
  const directory = await db.collection("directories").doc(directoryIdOf(season)).get();
  const listings = listingsIn(directory.data()).filter((listing) => listing.category === category);
  return listings.map(({ id }) => id);
}

// A youngster who has played up belongs there too, and so does one who has since moved on.
async function readOutsider(db, playerId, category, competitionIds) {
  const references = [db.collection("players").doc(playerId), db.doc(playerStatsPath(playerId))];
  const [player, career] = await readAll(db, references);
  const hasPlayedThere = entriesInOrder(career).some(({ competition }) =>
    competitionIds.includes(competition.id),
  );
  if (!player || player.category === category || hasPlayedThere) return null;
  return { name: player.name, category: player.category };
}

/** What does not fit a Top 5+1's category. Its form warns, since not every line-up is known. */
export async function findMisfits(context, request) {
  const { db } = context;
  await requireEditor(context, request);
  const { playerIds, ...filing } = parseInput(inputSchema, request.data);

  const competitionIds = await readCompetitionIds(db, filing);
  const [played, ...outsiders] = await Promise.all([
    playedMatchesOf(db, filing).select().limit(1).get(),
    ...playerIds.map((playerId) => readOutsider(db, playerId, filing.category, competitionIds)),
  ]);
  return { isMatchdayPlayed: !played.empty, outsiders: outsiders.filter(Boolean) };
}
