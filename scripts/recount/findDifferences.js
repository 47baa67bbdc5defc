import { isDeepStrictEqual } from "node:util";
import pMap from "p-map";
import { feedPathsOf } from "../../functions/domain/alerts/feed.js";
import { recomputeMatch } from "../../functions/domain/match/matchRecord.js";
import {
  documentsOf,
  entriesOf,
  SHARED_COLLECTIONS,
} from "../../functions/domain/projections/matchProjections.js";
import { sharedMapOf, summariesOf } from "../../functions/domain/projections/summaries.js";
import { Refusal } from "../../functions/domain/refusal.js";
import { readQuery } from "../../functions/lib/documents.js";
import { changedEntries } from "../../functions/lib/mapEntries.js";
import { requireWhole } from "../../functions/schemas/damage.js";
import { matchRefs, readMatchState } from "../../functions/storage/readMatches.js";
import { readLedgerFields } from "../../functions/storage/stagePlans.js";
import { findContradictions } from "./findContradictions.js";
import { findDamage } from "./findDamage.js";
import { findWrongLeaderboards } from "./leaderboards.js";

const SIDE_BY_SIDE = { concurrency: 10 };

/** The stored documents of a match by path: those that it should have, and any that are left over. */
async function readDocuments(db, matchId, expectedPaths) {
  const paths = new Set([...expectedPaths, ...Object.values(feedPathsOf(matchId))]);
  const [documents, events] = await Promise.all([
    db.getAll(...[...paths].map((path) => db.doc(path))),
    db.collection(`matches/${matchId}/events`).get(),
  ]);
  const found = [...documents, ...events.docs].filter(({ exists }) => exists);
  return Object.fromEntries(found.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

function holdsSummary(stored, summary, sharedMap) {
  if (!sharedMap) return isDeepStrictEqual(stored, summary);
  return Object.entries(summary[sharedMap]).every(([key, entry]) =>
    isDeepStrictEqual(stored?.[sharedMap]?.[key], entry),
  );
}

async function wrongSummariesOf(db, sourcePath, expectedData) {
  const wrong = [];
  for (const [path, summary] of Object.entries(summariesOf(sourcePath, expectedData))) {
    const stored = (await db.doc(path).get()).data();
    if (!holdsSummary(stored, summary, sharedMapOf(path))) wrong.push({ path, sourcePath });
  }
  return wrong;
}

// A table is summed up by the ledger's copy of its competition's teams, rules and plan.
async function checkTableRules(db, competition) {
  const ledger = await db.collection("ledgers").doc(competition.id).get();
  const { rules, plan } = await readLedgerFields({ db }, competition);
  const isRight = isDeepStrictEqual([ledger.get("rules"), ledger.get("plan")], [rules, plan]);
  return isRight ? [] : [{ path: ledger.ref.path, competitionId: competition.id }];
}

/**
 * Counts every match again from its events, and holds the database against the outcome. A
 * difference is a `path`, with the `matchId` or `competitionId` that it is wrong about, the
 * `sourcePath` that it sums up wrongly, or the `field` that `findDamage` found in it. Those of
 * `findWrongLeaderboards` and `findContradictions` come last.
 */
export async function findDifferences(db) {
  const competitions = await readQuery(db.collection("competitions"));
  if (competitions.length === 0) throw new Error("This project has no competitions.");

  const misfits = await findDamage(db);
  const damage = new Map(misfits.map((misfit) => [`${misfit.path} ${misfit.field}`, misfit]));
  const lostPaths = new Set(misfits.filter(({ isLost }) => isLost).map(({ path }) => path));
  const matchIds = (await db.collection("matches").select().get()).docs.map(({ id }) => id);
  const uncountedIds = new Set();

  function checkRules(competition) {
    const path = `competitions/${competition.id}`;
    return lostPaths.has(path) ? [] : checkTableRules(db, requireWhole(path, competition));
  }

  const inRules = (await pMap(competitions, checkRules, SIDE_BY_SIDE)).flat();
  const expectedEntries = new Map();

  async function readCountableState(matchId) {
    if (matchRefs(db, matchId).some(({ path }) => lostPaths.has(path))) return null;
    try {
      return recomputeMatch(await readMatchState(db, matchId));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // A refusal that names no field is of events that cannot have happened.
      const { path, field } = error.damage ?? { path: `matchRecords/${matchId}`, field: "events" };
      damage.set(`${path} ${field}`, { path, field, isLost: field !== "people" });
      return null;
    }
  }

  async function checkMatch(matchId) {
    const state = await readCountableState(matchId);
    if (!state) {
      uncountedIds.add(matchId);
      return [];
    }
    for (const [path, entry] of Object.entries(entriesOf(state))) {
      if (!expectedEntries.has(path)) expectedEntries.set(path, {});
      expectedEntries.get(path)[matchId] = entry;
    }
    const expected = documentsOf(state);
    const stored = await readDocuments(db, matchId, Object.keys(expected));
    return changedEntries(stored, expected).map(([path]) => ({ path, matchId }));
  }

  async function checkSharedDocument(path) {
    const stored = (await db.doc(path).get()).data();
    // What is stored of a match that is not counted is the best that is known of it.
    const kept = Object.entries(stored?.matches ?? {}).filter(([id]) => uncountedIds.has(id));
    const matches = { ...Object.fromEntries(kept), ...expectedEntries.get(path) };
    const wrongEntries = changedEntries(stored?.matches ?? {}, matches).map(([matchId]) => ({
      path,
      matchId,
    }));
    const canBeSummed = stored && !inRules.some((difference) => difference.path === path);
    const wrongSummaries = canBeSummed
      ? await wrongSummariesOf(db, path, { ...stored, matches })
      : [];
    return [...wrongEntries, ...wrongSummaries];
  }

  const inMatches = await pMap(matchIds, checkMatch, SIDE_BY_SIDE);

  const storedShared = await pMap(SHARED_COLLECTIONS, (name) =>
    db.collection(name).listDocuments(),
  );
  const sharedPaths = new Set([
    ...expectedEntries.keys(),
    ...storedShared.flat().map(({ path }) => path),
  ]);
  const inShared = await pMap(sharedPaths, checkSharedDocument, SIDE_BY_SIDE);
  const inLists = await findWrongLeaderboards(db, competitions, lostPaths);
  const contradictions = await findContradictions(db);
  return [
    ...damage.values(),
    ...inRules,
    ...inMatches,
    ...inShared,
    ...inLists,
    ...contradictions,
  ].flat();
}
