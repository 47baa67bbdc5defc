import { optionalText, requiredText, z } from "../schema.js";

const MAX_ANALYSIS_LENGTH = 8000;

export const titleSchema = requiredText("Titolo", 120).overwrite((title) =>
  title.replace(/\s+/g, " "),
);
export const bodySchema = requiredText("Testo", 15000);

export const reportSchema = z.object({
  title: titleSchema,
  body: bodySchema,
  analysis: optionalText("Analisi", MAX_ANALYSIS_LENGTH),
});

export const teamAnalysisSchema = z.object({ body: requiredText("Analisi", MAX_ANALYSIS_LENGTH) });

/** The players whose names are links in a match's report. */
export function playersNamedIn(record) {
  return record.playerIds.map((id) => ({ id, name: record.people[id].name }));
}
