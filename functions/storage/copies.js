import { isDeepStrictEqual } from "node:util";
import { playerTopicsOf, topicOf } from "../domain/alerts/follow.js";
import { chunksOf } from "../domain/chunks.js";
import { withTeamCopied } from "../domain/competitions/competition.js";
import { copiedInto, ownersIn } from "../domain/match/fixture.js";
import { namedPlayerIds, withMatch, withRecord } from "../domain/match/matchRecord.js";
import { playerIn, playerSummaryOf } from "../domain/players/player.js";
import { commitTransaction } from "../lib/commit.js";
import { readAll, readOne, readQuery } from "../lib/documents.js";
import { entityRef } from "../lib/entities.js";
import { mapConcurrently } from "../lib/mapConcurrently.js";
import { matchSteps, readUrgencies } from "./matchSteps.js";
import { coverageRef } from "./readMatches.js";
import { stepsNamingSanctions } from "./sanctionCopies.js";
import { storeCompetition, storePlayer } from "./storeEntities.js";

const FOLLOWS_PER_STEP = 100;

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
  const owners = ownersIn(competition, coverage);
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

function stepsIntoMatches(context, matches) {
  const { db } = context;
  return matchSteps(context, matches, async (state, { transaction }) => {
    const [competition, coverage] = await readAll(transaction, [
      entityRef(db, "competition", state.match.competitionId),
      coverageRef(db, state.match.id),
    ]);
    if (!competition) return state;
    return withMatch(state, matchWithCopies(state.match, competition, coverage));
  });
}

/** Carries a competition's summary, teams, exclusions and owners into its matches. */
export async function planCompetition(context, { id }) {
  const { db } = context;
  const competition = await readOne(db, entityRef(db, "competition", id));
  if (!competition) return [];
  const matches = db.collection("matches").where("competitionId", "==", id);
  // Other owners than the season's may be right, but only the match's coverage can tell.
  const hasOtherOwners = (match) =>
    !isDeepStrictEqual(match, { ...match, ...ownersIn(competition) });
  const outdated = (await readQuery(matches)).filter(
    (match) => !isUpToDate(match, competition) || hasOtherOwners(match),
  );
  return [stepsIntoMatches(context, outdated)];
}

function copyIntoCompetition(context, teamId, competitionId) {
  const { db } = context;
  return commitTransaction(context, async (store) => {
    const [team, competition] = await readAll(store.reader, [
      entityRef(db, "team", teamId),
      entityRef(db, "competition", competitionId),
    ]);
    if (!team || !competition?.teamIds.includes(teamId)) return competition;
    const copied = withTeamCopied(competition, team);
    if (!isDeepStrictEqual(competition, copied)) storeCompetition(store, copied, competition);
    return copied;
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

/** Carries a team's names, crest, ground and category into its competitions, matches and players. */
export async function planTeam(context, { id: teamId }) {
  const { db } = context;
  const listing = (name) => db.collection(name).where("teamIds", "array-contains", teamId);
  const roster = db.collection("playerDetails").where("teamId", "==", teamId).select();

  // A match takes its copy from the competition, so none that is made after this can be outdated.
  const entered = await readQuery(listing("competitions").select());
  const competitions = await mapConcurrently(entered, ({ id }) =>
    copyIntoCompetition(context, teamId, id),
  );

  const isOutdated = (match) =>
    !competitions.some((copied) => copied?.id === match.competitionId && isUpToDate(match, copied));
  const matches = (await readQuery(listing("matches"))).filter(isOutdated);
  const players = await readQuery(roster);
  const intoPlayers = players.map((player) => () => copyIntoPlayer(context, teamId, player.id));
  return [[...stepsIntoMatches(context, matches), ...intoPlayers]];
}

/** Carries a player's current name, year and position into their matches and sanctions. */
export async function planPlayer(context, { id }) {
  const { db } = context;
  const playerRef = entityRef(db, "player", id);
  const player = await readOne(db, playerRef);
  if (!player) return [];

  const records = db.collection("matchRecords").where("playerIds", "array-contains", id);
  const outdatedIds = (await readQuery(records.select("people")))
    .filter(({ people }) => !isDeepStrictEqual(people[id], playerSummaryOf(player)))
    .map((record) => record.id);

  function change(state, { snapshots: [playerSnapshot] }) {
    if (!playerSnapshot.exists) return state;
    const people = { ...state.record.people, [id]: playerSummaryOf(playerSnapshot.data()) };
    return withRecord(state, { people });
  }

  const intoMatches = matchSteps(context, await readUrgencies(db, outdatedIds), change, [
    playerRef,
  ]);
  return [[...(await stepsNamingSanctions(db, player)), ...intoMatches]];
}

function turnFollows(db, followRefs) {
  return db.runTransaction(async (transaction) => {
    const follows = (await readAll(transaction, followRefs)).filter(Boolean);
    const playerIds = [...new Set(follows.map(({ targetId }) => targetId))];
    const playerRefs = playerIds.map((id) => entityRef(db, "player", id));
    for (const player of (await readAll(transaction, playerRefs)).filter(Boolean)) {
      for (const { id } of follows.filter(({ targetId }) => targetId === player.id)) {
        transaction.update(db.collection("follows").doc(id), { topics: playerTopicsOf(player) });
      }
    }
  });
}

/** Turns the followers of the players who have left a team to those players' new teams. */
export async function planSquad({ db }, { id: teamId, playerIds }) {
  const topic = topicOf("squad", teamId);
  const { docs } = await db.collection("follows").where("topics", "array-contains", topic).get();
  const references = docs
    .filter((follow) => playerIds.includes(follow.get("targetId")))
    .map(({ ref }) => ref);
  return [chunksOf(references, FOLLOWS_PER_STEP).map((chunk) => () => turnFollows(db, chunk))];
}
