import { commitInBatches } from "./commit.js";

async function writeEach(db, query, write) {
  const { docs } = await query.select().get();
  await commitInBatches({ db }, docs, ({ writer }, { ref }) => write(writer, ref));
}

export function updateEach(db, query, fields) {
  return writeEach(db, query, (writer, ref) => writer.update(ref, fields));
}

export function deleteEach(db, query) {
  return writeEach(db, query, (writer, ref) => writer.delete(ref));
}
