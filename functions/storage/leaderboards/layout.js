import { gunzipSync, gzipSync } from "node:zlib";
import { LEADERBOARD_METRICS } from "../../domain/stats/leaderboard.js";
import { firstYearOf } from "../../domain/time.js";
import { derivedId } from "../../lib/derivedId.js";

// A region's ids and names are several megabytes. So a season has an index with only the figures
// that rank a player, which is read whole, and its squads apart, of which only the best players' are
// read. Both are spread over a few documents, in which each competition has an entry.
const INDEX_SHARDS = 4;
const SQUAD_SHARDS = 8;
const KEY_LENGTH = 12;

export const LEADERBOARD_COLLECTIONS = ["leaderboardIndex", "leaderboardSquads", "categoryScorers"];
export const INDEX_FIELDS = ["key", "birthYear", "position", ...LEADERBOARD_METRICS];
export const SQUAD_FIELDS = [
  "playerId",
  "name",
  "appearances",
  "goalsInAppearances",
  "ratedMatches",
];

/** What the index has in place of a player's id. */
export function playerKeyOf(playerId) {
  return derivedId(playerId).slice(0, KEY_LENGTH);
}

function shardPaths(collection, season, length) {
  return Array.from({ length }, (_, shard) => `${collection}/${firstYearOf(season)}.${shard}`);
}

export function indexPathsOf(season) {
  return shardPaths("leaderboardIndex", season, INDEX_SHARDS);
}

export function squadPathsOf(season) {
  return shardPaths("leaderboardSquads", season, SQUAD_SHARDS);
}

/** Which of the `paths` holds the competition or the team with this id. */
export function shardOf(paths, id) {
  return paths[parseInt(derivedId(id).slice(0, 8), 16) % paths.length];
}

export function scorersPathOf({ season, category }) {
  return `categoryScorers/${firstYearOf(season)}.${category}`;
}

export function compress(data) {
  return gzipSync(JSON.stringify(data));
}

export function decompress(bytes) {
  return JSON.parse(gunzipSync(bytes));
}
