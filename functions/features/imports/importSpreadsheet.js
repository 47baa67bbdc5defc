import { invalidInput } from "../../domain/refusal.js";
import { isUnanswered } from "../../domain/spreadsheets/questions.js";
import { missingColumnsFaultOf, rowLabelOf } from "../../domain/spreadsheets/readWorksheets.js";
import { planSchema } from "../../domain/stages/plan.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";
import { noteAccepted, openAcceptance } from "../../storage/acceptances.js";
import { storeEntity } from "../../storage/changeEntities.js";
import { rememberColumns } from "./columnNames.js";
import { createMissing } from "./createMissing.js";
import { enterClubs } from "./enterClubs.js";
import { createGrounds, usualGroundOf } from "./grounds.js";
import { planImport } from "./planImport.js";
import { rememberSpelling } from "./rememberSpelling.js";
import { storePlayers } from "./rosterImport.js";
import { storeCalendar } from "./storeCalendar.js";

const STORERS = { calendar: storeCalendar, roster: storePlayers };

const isWork = ({ outcome }) => outcome === "new" || outcome === "changed";

function obstacleTo({ reading, steps, questions }) {
  const doubt = reading.columns.find(({ isDoubt }) => isDoubt);
  const wrong = steps.find(({ outcome }) => outcome === "wrong");
  const open = questions.find(isUnanswered);
  if (doubt) return `Conferma che cosa c'è nella colonna «${doubt.title}».`;
  if (wrong) return `${rowLabelOf(wrong)}: ${wrong.detail} Non è stato salvato niente.`;
  if (open?.name) return `Indica se «${open.name}» è una squadra già presente.`;
  return open ? `Manca una risposta. ${open.title}` : null;
}

function acceptedIn({ competition, isNew, newTeams, teamIdByName }) {
  const competitionId = competition.id;
  const newTeamIds = newTeams.map(({ id }) => id);
  const isEntered = (id) => !competition.teamIds.includes(id) && !newTeamIds.includes(id);
  const enteredIds = isNew ? [] : [...teamIdByName.values()].filter(isEntered);
  return {
    competitionIds: [competitionId],
    newCompetitionIds: isNew ? [competitionId] : [],
    newTeamIds,
    enteredTeams: enteredIds.map((teamId) => ({ competitionId, teamId })),
  };
}

function acceptedInCalendar({ competition, steps, plan, storedPlan }) {
  const work = steps.filter(isWork);
  // A tie's match comes and goes with its draw.
  const makesMatch = ({ outcome, isOfTie }) => outcome === "new" && !isOfTie;
  const before = planSchema.parse(storedPlan ?? {});
  return {
    newMatchIds: work.filter(makesMatch).map(({ id }) => id),
    matchIds: work.filter((step) => !makesMatch(step)).map(({ id }) => id),
    draws: plan ? [{ competitionId: competition.id, before, after: plan }] : [],
  };
}

async function storeTarget(context, kind, target) {
  const { competition, isNew, editorId, steps } = target;
  const newTeams = target.newTeams.map((team) => ({
    ...team,
    ground: usualGroundOf(team.id, steps),
  }));
  const work = steps.filter(isWork);

  await noteAccepted(context, acceptedIn(target));
  if (kind === "calendar") await noteAccepted(context, acceptedInCalendar(target));
  await createMissing(context, "competitions", isNew ? [competition] : [], (store, missing) => {
    for (const made of missing) storeEntity(store, "competition", null, made);
  });
  const newGroundIds = await createGrounds(context, [...newTeams, ...work], editorId);
  await noteAccepted(context, { newGroundIds });
  await enterClubs(context, target, newTeams);
  await STORERS[kind](context, target);
  await mapConcurrently(target.spellings, (spelling) => rememberSpelling(context, spelling));
}

export async function importSpreadsheet(context, request) {
  const plan = await planImport(context, request);
  const { reading, targets, steps, acceptanceId, editorId } = plan;
  const obstacle = missingColumnsFaultOf(reading) ?? obstacleTo(plan);
  if (obstacle) throw invalidInput(obstacle);

  await rememberColumns(context.db, plan);
  const accepting = await openAcceptance(context, acceptanceId, editorId);
  for (const target of targets) await storeTarget(accepting, reading.kind, target);
  const countOf = (wanted) => steps.filter(({ outcome }) => outcome === wanted).length;
  return {
    newTeams: targets.flatMap(({ newTeams }) => newTeams).length,
    added: countOf("new"),
    changed: countOf("changed"),
  };
}
