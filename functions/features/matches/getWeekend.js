import { FieldPath } from "firebase-admin/firestore";
import { entriesIn } from "../../domain/competitions/schedule.js";
import { daySchema } from "../../domain/match/fixture.js";
import { weekendProgressOf } from "../../domain/match/weekend.js";
import { parseInput, z } from "../../domain/schema.js";
import { addDays, dayOf } from "../../domain/time.js";
import { readQuery } from "../../lib/documents.js";
import { requireEditor } from "../../lib/guards.js";

const inputSchema = z.object({ saturday: daySchema });

/** The `weekendProgressOf` the caller, for one read a category however many gironi they have. */
export async function getWeekend(context, request) {
  const editorId = await requireEditor(context, request);
  const { saturday } = parseInput(inputSchema, request.data);

  const documents = await readQuery(
    context.db
      .collection("weekends")
      .where(FieldPath.documentId(), ">", saturday)
      .where(FieldPath.documentId(), "<", addDays(saturday, 1)),
  );
  return weekendProgressOf(documents.flatMap(entriesIn), { editorId, today: dayOf(context.now()) });
}
