import { isDeepStrictEqual } from "node:util";
import { playerTopicsOf, topicOf } from "../domain/alerts/follow.js";
import { copiedInto, matchOwnersOf } from "../domain/match/fixture.js";
import { namedPlayerIds, withMatch, withRecord } from "../domain/match/matchRecord.js";
import { playerIn, playerSummaryOf } from "../domain/players/player.js";
import { teamSummaryOf } from "../domain/teams/team.js";
import { commitInBatches, commitTransaction } from "../lib/commit.js";
import { readAll, readQuery } from "../lib/documents.js";
import { entityRef } from "../lib/entities.js";
import { mapConcurrently } from "../lib/mapConcurrently.js";
import { changeMatch } from "./changeMatch.js";
import { coverageRef } from "./readMatches.js";
import { storeCompetition, storePlayer } from "./storeEntities.js";

// Each copy is written in a transaction that reads its source, so an older value never wins.
// A copy whose source is gone stays as it is, and the recount reports it.

function isUpToDate(match, competition) {
  return (
    match.competitionOwnerId === competition.ownerId &&
    isDeepStrictEqual(match, { ...match, ...copiedInto(match, competition) })
  );
}

/** A match with the names and owners that its competition and its coverage, if any, now give it. */
export function matchWithCopies(match, competition, coverage) {
  const owners = matchOwnersOf(competition.ownerId, coverage?.assignees);
  return { ...match, ...copiedInto(match, competition), ...owners };
}

/** A record with the current summary of each player whom it names, if they still exist. */
export async function recordWithCopies({ db, reader = db }, record) {
  const references = namedPlayerIds(record).map((id) => entityRef(db, "player", id));
  const people = { ...record.people };
  for (const player of await readAll(reader, references)) {
    if (player) people[player.id] = playerSummaryOf(player);
  }
  return { ...record, people };
}

/** Passes over a match that is gone. One that fails does not keep the change from the others. */
async function changeEachMatch(context, matches, change, alsoRead) {
  const failures = [];
  await mapConcurrently(matches, async ({ id }) => {
    try {
      await changeMatch(context, id, change, alsoRead);
    } catch (error) {
      if (error.code !== "not-found") failures.push(error);
    }
  });
  if (failures.length > 0) throw failures[0];
}

function copyIntoMatches(context, matches) {
  const { db } = context;
  return changeEachMatch(context, matches, async (state, { transaction }) => {
    const [competition, coverage] = await readAll(transaction, [
      entityRef(db, "competition", state.match.competitionId),
      coverageRef(db, state.match.id),
    ]);
    if (!competition) return state;
    return withMatch(state, matchWithCopies(state.match, competition, coverage));
  });
}

/** Carries a competition's summary, teams, exclusions and owner into its matches. */
export async function copyCompetition(context, competitionId) {
  const { db } = context;
  const [competition] = await readAll(db, [entityRef(db, "competition", competitionId)]);
  if (!competition) return;
  const matches = db.collection("matches").where("competitionId", "==", competitionId);
  const outdated = (await readQuery(matches)).filter((match) => !isUpToDate(match, competition));
  await copyIntoMatches(context, outdated);
}

function copyIntoCompetition({ db }, teamId, competitionId) {
  return commitTransaction({ db }, async (store) => {
    const [team, competition] = await readAll(store.reader, [
      entityRef(db, "team", teamId),
      entityRef(db, "competition", competitionId),
    ]);
    if (!team || !competition?.teamIds.includes(teamId)) return;
    const teams = { ...competition.teams, [teamId]: teamSummaryOf(team) };
    storeCompetition(store, competition, { ...competition, teams });
  });
}

function copyIntoPlayer({ db }, teamId, playerId) {
  return commitTransaction({ db }, async (store) => {
    const [team, player] = await readAll(store.reader, [
      entityRef(db, "team", teamId),
      entityRef(db, "player", playerId),
    ]);
    if (team && player?.teamId === teamId) storePlayer(store, playerIn(player, team));
  });
}

/** Carries a team's names, crest and category into its competitions, matches and players. */
export async function copyTeam(context, teamId) {
  const { db } = context;
  const listing = (collection) =>
    readQuery(db.collection(collection).where("teamIds", "array-contains", teamId).select());
  const roster = db.collection("playerDetails").where("teamId", "==", teamId).select();

  // Matches take their copy from the competition, so that goes first.
  const competitions = await listing("competitions");
  await mapConcurrently(competitions, ({ id }) => copyIntoCompetition(context, teamId, id));
  await copyIntoMatches(context, await listing("matches"));
  await mapConcurrently(await readQuery(roster), ({ id }) => copyIntoPlayer(context, teamId, id));
}

/** Carries a player's current name, year and position into each of their matches that lacks them. */
async function refreshPlayerInMatches(context, player) {
  const { db } = context;
  const records = db.collection("matchRecords").where("playerIds", "array-contains", player.id);
  const outdated = (await readQuery(records.select("people"))).filter(
    ({ people }) => !isDeepStrictEqual(people[player.id], playerSummaryOf(player)),
  );

  function change(state, { snapshots: [playerSnapshot] }) {
    if (!playerSnapshot.exists) return state;
    const people = { ...state.record.people, [player.id]: playerSummaryOf(playerSnapshot.data()) };
    return withRecord(state, { people });
  }

  await changeEachMatch(context, outdated, change, [entityRef(db, "player", player.id)]);
}

/** After a transfer, turns a player's followers to the new team. It is safe to run again. */
async function refreshPlayerInFollows({ db }, player) {
  const topics = playerTopicsOf(player);
  const follows = await db
    .collection("follows")
    .where("topics", "array-contains", topicOf("player", player.id))
    .get();
  const outdated = follows.docs.filter(
    (follow) => !isDeepStrictEqual(follow.get("topics"), topics),
  );
  await commitInBatches({ db }, outdated, ({ writer }, follow) =>
    writer.update(follow.ref, { topics }),
  );
}

/** Carries a player's summary into their matches, and their team into their followers' lists. */
export async function copyPlayer(context, playerId) {
  const [player] = await readAll(context.db, [entityRef(context.db, "player", playerId)]);
  if (!player) return;
  await refreshPlayerInMatches(context, player);
  await refreshPlayerInFollows(context, player);
}
