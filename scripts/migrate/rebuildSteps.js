import { isDeepStrictEqual } from "node:util";
import { columnItemOf } from "../../functions/domain/alerts/feed.js";
import { competitionWith } from "../../functions/domain/competitions/competition.js";
import { EMPTY_RECORD, recomputeMatch } from "../../functions/domain/match/matchRecord.js";
import { playerIn, publicNameOf, sortNameOf } from "../../functions/domain/players/player.js";
import { documentsOf, entriesOf } from "../../functions/domain/projections/matchProjections.js";
import { clubWith } from "../../functions/domain/teams/club.js";
import { groundWith } from "../../functions/domain/teams/ground.js";
import { publicColumnOf } from "../../functions/domain/writing/column.js";
import { readAll } from "../../functions/lib/documents.js";
import { mapConcurrently } from "../../functions/lib/mapConcurrently.js";
import { requireWhole } from "../../functions/schemas/damage.js";
import { teamWithCopies, withGroundCopied } from "../../functions/storage/clubCopies.js";
import { indexCommentary } from "../../functions/storage/commentaries.js";
import { matchWithCopies, recordWithCopies } from "../../functions/storage/copies.js";
import { storeListing } from "../../functions/storage/directories.js";
import { LEADERBOARD_COLLECTIONS } from "../../functions/storage/leaderboards/layout.js";
import { requireWholeState } from "../../functions/storage/readMatches.js";
import { storeSanction } from "../../functions/storage/sanctions.js";
import { storeStagePlan } from "../../functions/storage/stagePlans.js";
import {
  storeClub,
  storeCompetition,
  storeGround,
  storePlayer,
  storeTeam,
} from "../../functions/storage/storeEntities.js";
import { storeMatch } from "../../functions/storage/storeMatch.js";
import { indexDraft } from "../../functions/storage/textIndex.js";

// No phone reads these, so they can be emptied and filled again unseen.
const PRIVATE_COLLECTIONS = [
  "schedules",
  "competitionWeeks",
  "ledgers",
  "teamMatches",
  "teamStats",
  "playerStats",
  "competitionStats",
  "discipline",
  "textIndex",
  "fixtureLists",
  "weekends",
  "spellings",
  "hiddenPlayers",
  ...LEADERBOARD_COLLECTIONS,
];

// Tables are summed up once, at the very end, so readers never see one of half a season.
function storeOf({ db, batch }) {
  return { db, writer: batch, refreshAfterCommit() {} };
}

async function readExisting(db, collection, ids) {
  const references = ids.map((id) => db.collection(collection).doc(id));
  return (await readAll(db, references)).filter(Boolean);
}

function remove(snapshot, { batch }) {
  batch.delete(snapshot.ref);
}

function removeUnless(isNeeded) {
  return async (snapshot, { batch, read }) => {
    if (!(await isNeeded(snapshot, read))) batch.delete(snapshot.ref);
  };
}

function rebuildGround(snapshot, tools) {
  const ground = snapshot.data();
  storeGround(storeOf(tools), requireWhole(snapshot.ref.path, groundWith(ground, ground)));
}

async function rebuildClub(snapshot, tools) {
  const club = await withGroundCopied(tools, snapshot.data());
  storeClub(storeOf(tools), requireWhole(snapshot.ref.path, clubWith(club, club, club.ground)));
}

async function rebuildTeam(snapshot, tools) {
  const team = await teamWithCopies(tools, snapshot.data());
  storeTeam(storeOf(tools), requireWhole(snapshot.ref.path, team));
}

async function rebuildPlayer(snapshot, tools) {
  const stored = { ...snapshot.data(), sortName: sortNameOf(snapshot.data()) };
  const team = await tools.read(`teams/${stored.teamId}`);
  const player = team ? playerIn(stored, team) : stored;
  storePlayer(storeOf(tools), requireWhole(snapshot.ref.path, player));
}

async function rebuildCompetition(snapshot, tools) {
  const stored = snapshot.data();
  const rebuilt = competitionWith(
    stored,
    stored,
    await readExisting(tools.db, "teams", stored.teamIds),
  );
  const teams = { ...stored.teams, ...rebuilt.teams };
  const competition = requireWhole(snapshot.ref.path, { ...rebuilt, teams });
  storeCompetition(storeOf(tools), competition, competition);
  storeListing(storeOf(tools), null, competition);
}

function rebuildStagePlan(snapshot, tools) {
  storeStagePlan(storeOf(tools), snapshot.id, requireWhole(snapshot.ref.path, snapshot.data()));
}

async function readRecordWithCopies({ db, read }, matchId) {
  const path = `matchRecords/${matchId}`;
  const stored = await read(path);
  return stored && recordWithCopies({ db }, requireWhole(path, stored));
}

async function rebuildMatch(snapshot, tools) {
  const found = { ...snapshot.data(), id: snapshot.id };
  const stored = await withGroundCopied(tools, found, found.groundId ?? found.ground?.id);
  const [competition, coverage, record] = await Promise.all([
    tools.read(`competitions/${stored.competitionId}`),
    tools.read(`coverages/${stored.id}`),
    readRecordWithCopies(tools, stored.id),
  ]);
  const match = competition ? matchWithCopies(stored, competition, coverage) : stored;
  storeMatch(storeOf(tools), null, recomputeMatch(requireWholeState(match, record)));
}

async function rebuildSanction(snapshot, tools) {
  const sanction = requireWhole(snapshot.ref.path, snapshot.data());
  const player = sanction.playerId && (await tools.read(`playerDetails/${sanction.playerId}`));
  const name = player ? publicNameOf(player) : sanction.name;
  storeSanction(storeOf(tools), null, { ...sanction, name });
}

async function rebuildColumn(snapshot, { db, batch, read }) {
  const { id } = snapshot;
  const column = publicColumnOf(requireWhole(snapshot.ref.path, snapshot.data()));
  if (!column) return;

  batch.set(db.doc(`columns/${id}`), column);
  const players = await readExisting(db, "players", column.playerIds);
  const competition = column.competitionId && (await read(`competitions/${column.competitionId}`));
  const item = columnItemOf({ ...column, id }, { players, competition });
  const storedItem = await read(`feed/column-${id}`);
  // Its topics name the teams that its players had on the day, and must not follow a transfer.
  const isUpToDate = isDeepStrictEqual(storedItem, { ...item, topics: storedItem?.topics });
  if (!isUpToDate) batch.set(db.doc(`feed/column-${id}`), item);
}

function indexAs(kind) {
  return (snapshot, tools) => indexDraft(storeOf(tools), kind, snapshot.id, snapshot.data());
}

function indexUpdates(snapshot, tools) {
  indexCommentary(storeOf(tools), snapshot.data());
}

async function readProjection(read, matchId, project) {
  const [match, record] = await Promise.all([
    read(`matches/${matchId}`),
    read(`matchRecords/${matchId}`),
  ]);
  return match ? project({ match, record: record ?? EMPTY_RECORD }) : {};
}

async function removeLeftoverEntries(snapshot, { batch, read }) {
  const matches = {};

  async function keepIfProjected(matchId) {
    const entry = (await readProjection(read, matchId, entriesOf))[snapshot.ref.path];
    if (entry) matches[matchId] = entry;
  }

  await mapConcurrently(Object.keys(snapshot.get("matches") ?? {}), keepIfProjected);
  if (Object.keys(matches).length > 0) batch.set(snapshot.ref, { matches });
  else batch.delete(snapshot.ref);
}

async function removeLeftoverListings(snapshot, { db, batch }) {
  const { season, competitions: listings = {} } = snapshot.data();
  const listed = await readExisting(db, "competitions", Object.keys(listings));
  const kept = listed.filter((competition) => competition.season === season);
  const competitions = Object.fromEntries(kept.map(({ id }) => [id, listings[id]]));
  if (kept.length > 0) batch.set(snapshot.ref, { season, competitions });
  else batch.delete(snapshot.ref);
}

async function removeIdleCompetitions(week, { batch, read }) {
  const competitions = {};

  async function keepIfPlaying([id, listing]) {
    if (await read(`competitionWeeks/${week.id}.${id}`)) competitions[id] = listing;
  }

  await mapConcurrently(Object.entries(week.get("competitions") ?? {}), keepIfPlaying);
  if (Object.keys(competitions).length > 0) batch.set(week.ref, { competitions });
  else batch.delete(week.ref);
}

async function isEventOfItsMatch({ ref }, read) {
  return ref.path in (await readProjection(read, ref.parent.parent.id, documentsOf));
}

async function isPublishedColumn({ id }, read) {
  return (await read(`columnDrafts/${id}`))?.published;
}

async function isCurrentNews({ id, ref }, read) {
  const subjectId = id.slice(id.indexOf("-") + 1);
  if (id.startsWith("column-")) return isPublishedColumn({ id: subjectId }, read);
  return ref.path in (await readProjection(read, subjectId, documentsOf));
}

function existsIn(collection) {
  return ({ id }, read) => read(`${collection}/${id}`);
}

/**
 * Works out, with today's code, every derived document and every copy of a name. A copy whose source
 * is gone stays as it is. What readers see is written over, and only then are leftovers removed.
 */
export const REBUILD_STEPS = [
  ...PRIVATE_COLLECTIONS.map((collection) => ({ collection, change: remove })),
  { collection: "grounds", change: rebuildGround },
  { collection: "clubs", change: rebuildClub },
  { collection: "teams", change: rebuildTeam },
  { collection: "playerDetails", change: rebuildPlayer, pageSize: 200 },
  { collection: "competitions", change: rebuildCompetition },
  { collection: "stagePlans", change: rebuildStagePlan },
  { collection: "matches", change: rebuildMatch, pageSize: 10 },
  { collection: "sanctions", change: rebuildSanction },
  { collection: "columnDrafts", change: rebuildColumn },
  { collection: "columnDrafts", change: indexAs("column") },
  { collection: "reports", change: indexAs("report") },
  { collection: "teamAnalyses", change: indexAs("analysis") },
  { collection: "commentaries", change: indexUpdates },
  { collection: "directories", change: removeLeftoverListings, pageSize: 1 },
  { collection: "seasons", change: removeUnless(existsIn("directories")) },
  { collection: "liveShards", change: removeLeftoverEntries, pageSize: 1 },
  { collection: "weeks", change: removeIdleCompetitions, pageSize: 1 },
  { collection: "events", change: removeUnless(isEventOfItsMatch), pageSize: 400 },
  { collection: "feed", change: removeUnless(isCurrentNews) },
  { collection: "columns", change: removeUnless(isPublishedColumn) },
  { collection: "players", change: removeUnless(existsIn("playerDetails")), pageSize: 400 },
  { collection: "tables", change: removeUnless(existsIn("competitions")) },
  { collection: "scorerLists", change: removeUnless(existsIn("competitions")) },
  { collection: "matchdayLists", change: removeUnless(existsIn("schedules")) },
  { collection: "brackets", change: removeUnless(existsIn("stagePlans")) },
];
