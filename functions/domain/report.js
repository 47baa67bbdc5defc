import { optionalText, requiredText, z } from "./schema.js";

const LONGEST_ANALYSIS = 8000;

export const titleSchema = requiredText("Titolo", 120).overwrite((title) =>
  title.replace(/\s+/g, " "),
);
export const bodySchema = requiredText("Testo", 15000);

export const reportSchema = z.object({
  title: titleSchema,
  body: bodySchema,
  analysis: optionalText("Analisi", LONGEST_ANALYSIS),
});

export const teamAnalysisSchema = z.object({ body: requiredText("Analisi", LONGEST_ANALYSIS) });

/** The players whose names are links in a match's report. */
export function playersNamedIn(sheet) {
  return sheet.playerIds.map((id) => ({ id, name: sheet.people[id].name }));
}
