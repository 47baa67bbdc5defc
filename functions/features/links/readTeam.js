import { dataOf, readQuery } from "../../lib/documents.js";

/** The team with this id, or the one into which it was merged; else null. */
export async function readTeamOrHeir(db, id) {
  const teams = db.collection("teams");
  const team = dataOf(await teams.doc(id).get());
  if (team) return team;

  const [heir] = await readQuery(teams.where("mergedIds", "array-contains", id).limit(1));
  return heir ?? null;
}
