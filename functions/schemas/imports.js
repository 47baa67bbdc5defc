import { idSchema, z } from "../domain/schema.js";
import { FACTS } from "../domain/spreadsheets/rowFacts.js";
import { ids, texts } from "./fields.js";

export const storedImportedRows = z.strictObject({
  matches: z.record(idSchema, z.partialRecord(z.enum(FACTS), texts)).optional(),
  deletedPlayers: ids.optional(),
});

export const storedColumnNames = z.strictObject({
  columns: z.array(z.strictObject({ key: idSchema, field: z.string() })),
});
