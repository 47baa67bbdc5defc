import { biographyOf, publicPlayerOf } from "../../domain/players/player.js";
import { competitionStatsPath, playerStatsPath } from "../../domain/projections/statsPaths.js";
import { idSchema, parseInput, seasonSchema, z } from "../../domain/schema.js";
import { figuresOfMatches, mainCompetitionOf, seasonsOf } from "../../domain/stats/career.js";
import { entriesInOrder } from "../../domain/stats/entries.js";
import { rankAmongPeers } from "../../domain/stats/percentiles.js";
import { playersOfSquads } from "../../domain/stats/squads.js";
import { requireEntity } from "../../lib/entities.js";
import { requireEntitlement } from "../../lib/guards.js";
import { readSuspensionsOfPlayer } from "./playerSuspensions.js";

const inputSchema = z.object({ playerId: idSchema, season: seasonSchema.nullish() });

function playerForSubscribers(details) {
  const { id, name, photoUrl, teamId, teamName, category } = publicPlayerOf(details);
  return { id, name, photoUrl, teamId, teamName, category, ...biographyOf(details) };
}

async function readPeerRanking(db, playerId, competition) {
  const snapshot = await db.doc(competitionStatsPath(competition.id)).get();
  return { competition, ...rankAmongPeers(playerId, playersOfSquads(snapshot.get("squads"))) };
}

/** A whole career in totals, with the matches and percentiles of `season`, or of the latest one. */
export async function getPlayerProfile(context, request) {
  const { db } = context;
  await requireEntitlement(context, request);
  const input = parseInput(inputSchema, request.data);

  const [detailsSnapshot, statsSnapshot] = await db.getAll(
    db.collection("playerDetails").doc(input.playerId),
    db.doc(playerStatsPath(input.playerId)),
  );
  const player = playerForSubscribers(requireEntity("player", detailsSnapshot));
  const allMatches = entriesInOrder(statsSnapshot.data());
  const seasons = seasonsOf(allMatches);
  const shown = seasons.find(({ season }) => season === input.season) ?? seasons.at(-1);
  const matches = allMatches.filter(({ competition }) => competition.season === shown.season);
  const mainCompetition = mainCompetitionOf(matches);

  return {
    player,
    career: figuresOfMatches(allMatches),
    seasons,
    season: shown?.season ?? null,
    matches,
    peerRanking: mainCompetition && (await readPeerRanking(db, player.id, mainCompetition)),
    suspensions: await readSuspensionsOfPlayer(context, player.id, statsSnapshot.data()),
  };
}
