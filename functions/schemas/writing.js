import { idSchema, z } from "../domain/schema.js";
import { columnSchema } from "../domain/writing/column.js";
import { reportSchema, teamAnalysisSchema } from "../domain/writing/report.js";
import { instant, orNull, versionFields } from "./fields.js";

const imprint = z.object({
  authorName: orNull(z.string()),
  publishedAt: instant,
  correctedAt: orNull(instant),
});

function draftOf(fieldsSchema) {
  return z.strictObject({
    id: idSchema.optional(),
    ...versionFields,
    fields: fieldsSchema,
    savedAt: instant,
    published: orNull(fieldsSchema.and(imprint)),
  });
}

export const storedReport = draftOf(reportSchema);
export const storedTeamAnalysis = draftOf(teamAnalysisSchema);
export const storedColumnDraft = draftOf(columnSchema).extend({ ownerId: idSchema });
