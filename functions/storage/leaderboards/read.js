import { FieldPath } from "firebase-admin/firestore";
import { groupsOf } from "../../domain/groupBy.js";
import { unpackRows } from "../../domain/packing.js";
import { isInScope } from "../../domain/stats/leaderboard.js";
import { readHiddenIds } from "../hiddenPlayers.js";
import {
  decompress,
  INDEX_FIELDS,
  indexPathsOf,
  playerKeyOf,
  scorersPathOf,
  shardOf,
  SQUAD_FIELDS,
  squadPathsOf,
} from "./layout.js";

// The lists can be minutes old, so each reading leaves out whoever is hidden by now.

function entriesIn(snapshot) {
  const entries = snapshot.get("competitions") ?? {};
  const competitionIds = Object.keys(entries).sort();
  return competitionIds.map((id) => decompress(entries[id]));
}

function playersIn({ competition, squads }) {
  return squads.flatMap(([teamId, packed]) =>
    unpackRows(packed, INDEX_FIELDS).map((player) =>
      Object.assign(player, { teamId, competition }),
    ),
  );
}

/** The figures of everyone who has played in the competitions that the `filters` cover. */
export async function readIndexedPlayers({ db, reader }, season, filters) {
  const allPaths = indexPathsOf(season);
  const paths = filters.competitionId ? [shardOf(allPaths, filters.competitionId)] : allPaths;
  const [shards, hiddenIds] = await Promise.all([
    reader.getAll(...paths.map((path) => db.doc(path))),
    readHiddenIds(db),
  ]);
  const hiddenKeys = new Set([...hiddenIds].map(playerKeyOf));
  return shards
    .flatMap(entriesIn)
    .filter(({ competition }) => isInScope(competition, filters))
    .flatMap(playersIn)
    .filter(({ key }) => !hiddenKeys.has(key));
}

/** Gives some of those players their `SQUAD_FIELDS` and `team`. Use the same transaction for both. */
export async function withNames({ db, reader }, season, players) {
  if (players.length === 0) return [];
  const pathOf = ({ teamId }) => shardOf(squadPathsOf(season), teamId);
  const fieldOf = ({ competition, teamId }) =>
    new FieldPath("competitions", competition.id, teamId);

  const paths = [...new Set(players.map(pathOf))];
  const teammates = groupsOf(players, ({ competition, teamId }) => `${competition.id} ${teamId}`);
  const fieldMask = teammates.map(([first]) => fieldOf(first));
  const shards = await reader.getAll(...paths.map((path) => db.doc(path)), { fieldMask });

  return players.map((player) => {
    const squad = decompress(shards[paths.indexOf(pathOf(player))].get(fieldOf(player)));
    const members = unpackRows(squad.players, SQUAD_FIELDS);
    const named = members.find(({ playerId }) => playerKeyOf(playerId) === player.key);
    return { ...player, ...named, team: squad.team };
  });
}

/** Everyone who has scored in a girone of a category. */
export async function readCategoryScorers(db, { season, category }) {
  const [snapshot, hiddenIds] = await Promise.all([
    db.doc(scorersPathOf({ season, category })).get(),
    readHiddenIds(db),
  ]);
  return entriesIn(snapshot)
    .flat()
    .filter(({ playerId }) => !hiddenIds.has(playerId));
}
