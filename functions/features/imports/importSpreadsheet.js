import { invalidInput, notPossibleNow } from "../../domain/refusal.js";
import { idSchema, parseInput, requiredText, z } from "../../domain/schema.js";
import { readOwned } from "../../lib/entities.js";
import { requireEditor } from "../../lib/guards.js";
import { calendarImport } from "./calendarImport.js";
import { enterClubs, planClubs, readIdleTeamNames } from "./enterClubs.js";
import { readSpreadsheet, LAYOUTS } from "./readSpreadsheet.js";
import { rosterImport } from "./rosterImport.js";

const IMPORTS = { calendar: calendarImport, roster: rosterImport };

const fileSchema = z
  .object({ name: requiredText("Nome del file", 255), base64: z.string() })
  .transform(({ name, base64 }) => ({ name, bytes: Buffer.from(base64, "base64") }));

const inputSchema = z.object({
  competitionId: idSchema,
  kind: z.enum(Object.keys(IMPORTS), "Scegli se importare il calendario o le rose."),
  source: z.union(
    [z.object({ text: z.string() }), fileSchema],
    "Scegli un file o incolla le celle.",
  ),
  answers: z.record(idSchema, idSchema).default({}),
});

const isUnanswered = ({ answer }) => answer === null;

async function planImport(context, request) {
  const editorId = await requireEditor(context, request);
  const { competitionId, kind, source, answers } = parseInput(inputSchema, request.data);
  const competition = await readOwned(context, "competition", competitionId, editorId);
  if (competition.archived)
    throw notPossibleNow("La competizione è in archivio: ripristinala per importare.");

  const { rows, errors, skippedRows, skippedColumns } = await readSpreadsheet(kind, source);
  const names = new Set(rows.flatMap((row) => LAYOUTS[kind].clubFields.map((field) => row[field])));
  const { questions, ...clubs } = await planClubs(context, [...names], { competition, answers });
  const target = { competition, editorId, answers, ...clubs };

  const steps = [
    ...(await IMPORTS[kind].plan(context, rows, target)),
    ...errors.map(({ row, message }) => ({ row, outcome: "wrong", title: null, detail: message })),
    ...skippedRows.map(({ row, text }) => ({ row, outcome: "skipped", title: null, detail: text })),
  ].sort((first, second) => first.row - second.row);
  return { kind, target, steps, questions, skippedColumns };
}

/** What importing a spreadsheet would do, row by row. It stores nothing. */
export async function previewSpreadsheet(context, request) {
  const { kind, target, steps, questions, skippedColumns } = await planImport(context, request);
  // Until a club is recognised, each of its players seems to have changed team.
  const askingSteps = questions.some(isUnanswered) ? [] : steps.filter(({ question }) => question);
  return {
    rows: steps.map(({ row, outcome, title, detail }) => ({ row, outcome, title, detail })),
    newTeamNames: target.newTeams.map(({ name }) => name),
    idleTeamNames: kind === "calendar" ? await readIdleTeamNames(context, target) : [],
    questions: [...questions, ...askingSteps.map(({ question }) => question)],
    skippedColumns,
  };
}

export async function importSpreadsheet(context, request) {
  const { kind, target, steps, questions } = await planImport(context, request);
  const stepsThatAre = (wanted) => steps.filter(({ outcome }) => outcome === wanted);

  const [wrong] = stepsThatAre("wrong");
  if (wrong) throw invalidInput(`Riga ${wrong.row}: ${wrong.detail} Non è stato salvato niente.`);
  const unanswered = questions.find(isUnanswered);
  if (unanswered) throw invalidInput(`Indica se «${unanswered.name}» è una squadra già presente.`);

  const competition = await enterClubs(context, target);
  const work = { newSteps: stepsThatAre("new"), changedSteps: stepsThatAre("changed") };
  await IMPORTS[kind].carryOut(context, work, { ...target, competition });
  return {
    newTeams: target.newTeams.length,
    added: work.newSteps.length,
    changed: work.changedSteps.length,
  };
}
