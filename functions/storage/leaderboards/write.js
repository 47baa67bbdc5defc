import { hasLeague } from "../../domain/competitions/competition.js";
import { groupBy } from "../../domain/groupBy.js";
import { packRows } from "../../domain/packing.js";
import { playersOfSquads } from "../../domain/stats/squads.js";
import { writeMapEntries } from "../../lib/mapEntries.js";
import {
  compress,
  INDEX_FIELDS,
  indexPathsOf,
  playerKeyOf,
  scorersPathOf,
  shardOf,
  SQUAD_FIELDS,
  squadPathsOf,
} from "./layout.js";

function squadsOf({ teamIds, teams }, players) {
  const lines = players.map(({ figures, ...player }) => {
    return { ...player, ...figures, key: playerKeyOf(player.playerId) };
  });
  const byTeam = groupBy(lines, ({ teamId }) => teamId);
  return teamIds
    .filter((id) => byTeam.has(id))
    .map((id) => {
      const { name, shortName, crestUrl } = teams[id];
      return { team: { id, name, shortName, crestUrl }, players: byTeam.get(id) };
    });
}

function indexEntryOf(competition, squads) {
  if (squads.length === 0) return null;
  const { id, name, season, category, province } = competition;
  return compress({
    competition: { id, name, season, category, province, isCup: !hasLeague(competition) },
    squads: squads.map(({ team, players }) => [team.id, packRows(players, INDEX_FIELDS)]),
  });
}

function squadsEntryOf(squads) {
  if (squads.length === 0) return null;
  const pack = ({ team, players }) => compress({ team, players: packRows(players, SQUAD_FIELDS) });
  return Object.fromEntries(squads.map((squad) => [squad.team.id, pack(squad)]));
}

function scorersEntryOf(competition, squads) {
  if (squads.length === 0 || !hasLeague(competition)) return null;
  const girone = { id: competition.id, name: competition.name };
  const scorers = squads.flatMap(({ team, players }) =>
    players
      .filter(({ goals }) => goals > 0)
      .map(({ playerId, name, goals, penalties, kickoff }) => {
        return { playerId, name, goals, penalties, kickoff, team, competition: girone };
      }),
  );
  return compress(scorers);
}

/** A competition's entry in each of the region's lists, by path. `tallies` are by team id. */
export function leaderboardEntriesOf(competition, tallies = {}, hiddenIds = new Set()) {
  const { id, season } = competition;
  const players = playersOfSquads(tallies).filter(({ playerId }) => !hiddenIds.has(playerId));
  const squads = squadsOf(competition, players);
  const squadPaths = squadPathsOf(season);
  const squadsAt = (path) => squads.filter(({ team }) => shardOf(squadPaths, team.id) === path);
  return {
    [shardOf(indexPathsOf(season), id)]: indexEntryOf(competition, squads),
    [scorersPathOf(competition)]: scorersEntryOf(competition, squads),
    ...Object.fromEntries(squadPaths.map((path) => [path, squadsEntryOf(squadsAt(path))])),
  };
}

/** Replaces what the region's lists hold of a competition with its `leaderboardEntriesOf`. */
export function storeInLeaderboards({ db, writer }, id, entriesByPath) {
  for (const [path, entry] of Object.entries(entriesByPath)) {
    writeMapEntries(writer, db.doc(path), { map: "competitions", entries: { [id]: entry } });
  }
}

export function removeFromLeaderboards(store, competition) {
  storeInLeaderboards(store, competition.id, leaderboardEntriesOf(competition));
}
