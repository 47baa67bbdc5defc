import { notPossibleNow } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { isUnanswered } from "../../domain/spreadsheets/questions.js";
import { seasonOf } from "../../domain/time.js";
import { derivedId } from "../../lib/derivedId.js";
import { readOwned } from "../../lib/entities.js";
import { requireEditor } from "../../lib/guards.js";
import { randomId } from "../../lib/randomId.js";
import { readColumnNames } from "./columnNames.js";
import { findTargets } from "./findTargets.js";
import { planCalendar } from "./planCalendar.js";
import { planClubs } from "./planClubs.js";
import { readSource } from "./readSource.js";
import { planPlayers } from "./rosterImport.js";
import { sourceSchema } from "./source.js";

const PLANNERS = { calendar: planCalendar, roster: planPlayers };

const inputSchema = z.object({
  competitionId: idSchema.nullish(),
  kind: z.enum(Object.keys(PLANNERS), "Scegli se importare il calendario o le rose.").nullish(),
  source: sourceSchema,
  acceptanceId: idSchema.default(randomId),
  answers: z.record(idSchema, idSchema).default({}),
});

async function readGiven(context, competitionId, editorId) {
  if (!competitionId) return null;
  const competition = await readOwned(context, "competition", competitionId, editorId);
  if (competition.archived) {
    throw notPossibleNow("La competizione è in archivio: ripristinala per importare.");
  }
  return competition;
}

/** One competition after another, so that a club which several of them name is made once. */
async function planTargets(context, kind, targets, setting) {
  const planned = [];
  const plannedTeams = [];
  for (const found of targets) {
    const idOf = (...description) => derivedId(found.competition.id, ...description);
    const target = { ...found, ...setting, idOf, plannedTeams };
    const clubs = await planClubs(context.db, target);
    plannedTeams.push(...clubs.newTeams);
    planned.push({
      ...target,
      ...clubs,
      ...(await PLANNERS[kind](context, { ...target, ...clubs })),
    });
  }
  return planned;
}

// Until a club is recognised, each of its players seems to have changed team.
function questionsOf({ questions, steps }) {
  if (questions.some(isUnanswered)) return questions;
  return [...questions, ...steps.flatMap(({ question }) => question ?? [])];
}

function unreadStepsOf({ errors, skippedRows }, skippedParts) {
  const stepOf = (outcome, { row, worksheet }, detail) => ({
    row,
    worksheet,
    outcome,
    title: null,
    detail,
  });
  return [
    ...errors.map((error) => stepOf("wrong", error, error.message)),
    ...skippedRows.map((skipped) => stepOf("skipped", skipped, skipped.text)),
    ...skippedParts.map(({ name, rows }) =>
      stepOf("skipped", rows[0], `${name || "Tutto il foglio"}: non si importa.`),
    ),
  ];
}

/**
 * Works out all that a request would do: the `reading` of its source, the `questions`, a planned
 * target for each competition in `targets`, and a step for every row in `steps`. It stores nothing.
 */
export async function planImport(context, request) {
  const editorId = await requireEditor(context, request);
  const { competitionId, kind, source, answers, acceptanceId } = parseInput(
    inputSchema,
    request.data,
  );
  const given = await readGiven(context, competitionId, editorId);
  const remembered = await readColumnNames(context.db, editorId);
  const season = given?.season ?? seasonOf(context.now());
  const reading = await readSource(source, { kind, answers, remembered, season });

  const found = await findTargets(context, reading, { given, editorId, answers });
  // From the inbox, where anybody's spreadsheet may arrive, no stored result changes unasked.
  const setting = { editorId, answers, correctsResults: given !== null };
  const targets = await planTargets(context, reading.kind, found.targets, setting);
  const steps = [
    ...targets.flatMap((target) => target.steps),
    ...unreadStepsOf(reading, found.skippedParts),
  ];
  const worksheets = [...new Set(steps.map(({ worksheet }) => worksheet))];
  const orderOf = ({ worksheet }) => worksheets.indexOf(worksheet);
  return {
    ...setting,
    acceptanceId,
    given,
    remembered,
    reading,
    targets,
    questions: [...found.questions, ...targets.flatMap(questionsOf)],
    steps: steps.sort(
      (first, second) => orderOf(first) - orderOf(second) || first.row - second.row,
    ),
  };
}
