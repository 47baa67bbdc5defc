import { groupsOf } from "../../domain/groupBy.js";
import { nameKey, searchTermOf } from "../../domain/search.js";
import { groundSchema, groundSummaryOf, groundWith, newGround } from "../../domain/teams/ground.js";
import { derivedId } from "../../lib/derivedId.js";
import { readAll, readHoldingAny } from "../../lib/documents.js";
import { collectionOf, entityRef, requireEntity } from "../../lib/entities.js";
import { storeEntity } from "../../storage/changeEntities.js";
import { createMissing } from "./createMissing.js";

const termOf = ({ venue, address }) => searchTermOf(`${venue} ${address}`);
const importedIdOf = (row) => derivedId("ground", termOf(row));

function isSamePlace(ground, { venue, address }) {
  const isSame = (stored, written) => nameKey(stored) === nameKey(written);
  return isSame(ground.name, venue) && isSame(ground.address ?? address, address);
}

/** Gives each row that has an address its `ground`: a stored one, or the one to make. */
export async function withGrounds(db, rows, competition) {
  const addressed = rows.filter(({ address }) => address);
  const places = groupsOf(addressed, ({ venue, address }) => `${venue}\n${address}`);
  const references = places.map(([row]) => entityRef(db, "ground", importedIdOf(row)));
  const imported = await readAll(db, references);
  const otherTerms = places.filter((_, index) => !imported[index]).map(([row]) => termOf(row));
  const alike = await readHoldingAny(collectionOf(db, "ground"), "searchTerms", otherTerms);

  function groundOf(row, index) {
    const usual = competition.grounds[row.homeTeamId];
    const stored =
      imported[index] ??
      (usual && isSamePlace(usual, row) ? usual : null) ??
      alike.find(({ searchTerms }) => searchTerms.includes(termOf(row)));
    const made = { id: importedIdOf(row), name: row.venue, address: row.address, surface: null };
    return groundSummaryOf(stored ?? made);
  }

  const groundByRow = new Map(
    places.flatMap((same, index) => {
      const ground = groundOf(same[0], index);
      return same.map((row) => [row, ground]);
    }),
  );
  return rows.map((row) => (row.address ? { ...row, ground: groundByRow.get(row) } : row));
}

/** The ground at which most of a team's home rows are, or undefined. */
export function usualGroundOf(teamId, steps) {
  const hosted = steps.filter(({ homeTeamId }) => homeTeamId === teamId);
  const usual = groupsOf(hosted, ({ ground }) => ground?.id).find(
    ({ length }) => length > hosted.length / 2,
  );
  return usual?.[0].ground;
}

function groundsIn(holders) {
  const grounds = holders.flatMap(({ ground }) => ground ?? []);
  return [...new Map(grounds.map((ground) => [ground.id, ground])).values()];
}

/** Makes those of the grounds of some teams and steps that do not exist yet. Gives their ids. */
export async function createGrounds(context, holders, editorId) {
  const madeIds = new Set();
  await createMissing(context, "grounds", groundsIn(holders), (store, grounds) => {
    for (const { id, ...fields } of grounds) {
      storeEntity(
        store,
        "ground",
        null,
        groundWith(newGround(id, editorId), groundSchema.parse(fields)),
      );
      madeIds.add(id);
    }
  });
  return [...madeIds];
}

/** Read in the transaction that refers to it, a ground cannot be deleted under its matches. */
export async function requireGrounds({ db, reader }, holders) {
  const references = groundsIn(holders).map(({ id }) => entityRef(db, "ground", id));
  if (references.length === 0) return;
  for (const snapshot of await reader.getAll(...references)) requireEntity("ground", snapshot);
}
