import { fitsScope, scopeOfCompetition } from "../../domain/competitions/scope.js";
import { IGNORED, insistKeyOf } from "../../domain/spreadsheets/questions.js";
import { LAYOUTS } from "../../domain/spreadsheets/readWorksheets.js";
import { planImport } from "./planImport.js";

function shownRowOf(step) {
  const { row, worksheet, outcome, title, detail, mayInsist } = step;
  return {
    row,
    outcome,
    title,
    detail,
    ...(worksheet && { worksheet }),
    ...(mayInsist && { insistKey: insistKeyOf(step) }),
  };
}

/** The title of a spreadsheet that names another competition than the one that it is imported into. */
function strayTitleOf({ given, reading: { parts } }) {
  const [part, ...others] = parts;
  if (!given || !part || others.length > 0) return null;
  return fitsScope(scopeOfCompetition(given), part.scope) ? null : part.name;
}

/** What importing a spreadsheet would do, row by row. It stores nothing. */
export async function previewSpreadsheet(context, request) {
  const plan = await planImport(context, request);
  const { reading, targets } = plan;
  const { kind, columns, missingColumns, skippedWorksheets } = reading;
  return {
    kind,
    columns,
    fields: Object.entries(LAYOUTS[kind].columns).map(([value, { label }]) => ({ value, label })),
    missingColumns,
    skippedColumns: columns.filter(({ field }) => field === IGNORED).map(({ title }) => title),
    skippedWorksheets,
    strayTitle: strayTitleOf(plan),
    questions: plan.questions,
    rows: plan.steps.map(shownRowOf),
    newCompetitionNames: targets
      .filter(({ isNew }) => isNew)
      .map(({ competition }) => competition.name),
    newTeamNames: targets.flatMap(({ newTeams }) => newTeams.map(({ name }) => name)),
    idleTeamNames: targets.flatMap(({ idleTeamNames }) => idleTeamNames),
  };
}
