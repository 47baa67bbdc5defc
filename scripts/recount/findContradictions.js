import { fixtureKeyOf } from "../../functions/domain/competitions/schedule.js";
import { groupBy } from "../../functions/domain/groupBy.js";
import { dataOf } from "../../functions/lib/documents.js";
import { readInPages } from "../readInPages.js";

const PAGE_SIZE = 1000;

// For each collection, the fields that hold one or more ids, and the collection that those are of.
const REFERENCES = {
  competitions: { teamIds: "teams" },
  stagePlans: { id: "competitions" },
  grounds: {},
  clubs: { groundId: "grounds" },
  teams: { clubId: "clubs", groundId: "grounds", competitionIds: "competitions" },
  teamAnalyses: { id: "teams" },
  playerDetails: { teamId: "teams" },
  matches: { competitionId: "competitions", teamIds: "teams", groundId: "grounds" },
  matchRecords: { id: "matches", playerIds: "playerDetails" },
  coverages: { id: "matches" },
  reports: { id: "matches" },
  media: { matchId: "matches" },
  columns: { competitionId: "competitions", playerIds: "playerDetails" },
};

async function readFields(db, collection, fields) {
  const documents = [];
  for await (const page of readInPages(db.collection(collection).select(...fields), PAGE_SIZE)) {
    documents.push(...page.map((snapshot) => ({ ...dataOf(snapshot), path: snapshot.ref.path })));
  }
  return documents;
}

function pathsNamedBy(document, references) {
  return Object.entries(references).flatMap(([field, collection]) => {
    const ids = [document[field] ?? []].flat();
    return ids.map((id) => `${collection}/${id}`);
  });
}

async function findBrokenReferences(db) {
  const namedPaths = new Map();
  for (const [collection, references] of Object.entries(REFERENCES)) {
    for (const document of await readFields(db, collection, Object.keys(references))) {
      namedPaths.set(document.path, pathsNamedBy(document, references));
    }
  }
  return [...namedPaths].flatMap(([path, named]) =>
    named.filter((other) => !namedPaths.has(other)).map((gonePath) => ({ path, gonePath })),
  );
}

async function findDoubledFixtures(db) {
  const fields = ["competitionId", "matchday", "homeTeamId", "awayTeamId"];
  const matches = await readFields(db, "matches", fields);
  const groups = groupBy(matches, (match) => `${match.competitionId} ${fixtureKeyOf(match)}`);
  return [...groups.values()].flatMap(([first, ...twins]) =>
    twins.map(({ path }) => ({ path, twinPath: first.path })),
  );
}

/**
 * What only a person can put right: each `path` that refers to a `gonePath`, or is the same fixture
 * as a `twinPath`.
 */
export async function findContradictions(db) {
  const found = [...(await findBrokenReferences(db)), ...(await findDoubledFixtures(db))];
  return found.map((contradiction) => ({ ...contradiction, isLost: true }));
}
