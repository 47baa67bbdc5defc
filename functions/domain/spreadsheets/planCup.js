import { hasLeague } from "../competitions/competition.js";
import { invalidInput } from "../refusal.js";
import { parseInput } from "../schema.js";
import { MAX_STAGE_MATCHES, requirePlayablePlan } from "../stages/checkPlan.js";
import { planSchema } from "../stages/plan.js";
import { DELETED, judgeNew, judgeStored, stepOf, withFaultFound, wrong } from "./calendarSteps.js";
import { proposeMatchdays } from "./matchdays.js";
import { legIdOf, planTies } from "./planTies.js";
import { insistsOn } from "./questions.js";
import { withScoreAsked } from "./shootOutQuestion.js";

const UNKNOWN_TEAMS = "Le squadre non sono ancora note: la data del turno si cambia in «Fasi».";

/** A round with no name is called by its number, or by the one that its date suggests. */
function withRoundsNamed(rows) {
  const needsNumber = ({ round, matchday, day }) => !round && !matchday && day !== null;
  const numbered = [
    ...rows.filter((row) => !needsNumber(row)),
    ...proposeMatchdays(rows.filter(needsNumber), []),
  ];
  return numbered.map((row) => ({ ...row, round: row.round ?? `${row.matchday ?? 1}° turno` }));
}

/** A row that says "Vincente…" is about whoever the plan has put in its match. */
export function withTeamsOf(match, row) {
  const named = [row.homeTeamId, row.awayTeamId];
  const others = match.teamIds.filter((id) => !named.includes(id));
  return {
    ...row,
    homeTeamId: row.homeTeamId ?? others[0],
    awayTeamId: row.awayTeamId ?? others.at(-1),
  };
}

/** By how many goals a second leg's home team is ahead as it starts. */
function leadOf(row, rows, match) {
  const stored = match?.tie?.firstLeg;
  if (stored) return stored.homeScore - stored.awayScore;
  const first = rows.find((other) => other !== row && row.tie && other.tie?.id === row.tie.id);
  return first ? first.awayScore - first.homeScore : 0;
}

function judge(row, state, setting) {
  const hasTeams = Boolean(row.homeTeamId && row.awayTeamId);
  if (row.fault) return wrong(row.fault);
  if (row.isRemoved) return DELETED;
  if (!hasTeams && row.homeScore !== null) return wrong("Ha un risultato: scrivi chi ha giocato.");
  if (state) return judgeStored(withTeamsOf(state.match, row), state, setting);

  const mayInsist = insistsOn(row, setting.answers);
  if (hasTeams || !row.plannedDay || !setting.saidById[row.id]) {
    return { ...judgeNew(row, setting), mayInsist };
  }
  const isAsBefore = setting.saidById[row.id].day?.includes(row.day);
  return isAsBefore ? { outcome: "unchanged" } : { outcome: "kept", detail: UNKNOWN_TEAMS };
}

/**
 * The `steps` for the rows of a cup or a play-off, in order of play, and the `plan` that holds their
 * ties. `stored` has the competition's `plan`, or null, and the `states` of its stages' matches.
 */
export function planCup(sheetRows, stored, setting) {
  if (sheetRows.length > MAX_STAGE_MATCHES) {
    throw invalidInput(`Una coppa ha al massimo ${MAX_STAGE_MATCHES} partite.`);
  }
  const { competition, teamIdByName, saidById, answers, idOf } = setting;
  const statesById = new Map(stored.states.map((state) => [legIdOf(state.match), state]));
  const checked = withRoundsNamed(sheetRows).map((row) => withFaultFound(row, setting));
  const { rows, stages } = planTies(checked, {
    stages: stored.plan?.stages ?? [],
    matches: stored.states.map(({ match }) => match),
    stageName: hasLeague(competition) ? "Fase finale" : "Tabellone",
    idOf,
    wasRemoved: (row) => Boolean(saidById[row.id]) && !insistsOn(row, answers),
  });
  const plan = parseInput(planSchema, { ...stored.plan, stages });
  const entering = [...teamIdByName].map(([name, id]) => [id, { name }]);
  const teams = { ...Object.fromEntries(entering), ...competition.teams };
  requirePlayablePlan(plan, { ...competition, teams });

  const steps = rows.map((placed) => {
    const state = statesById.get(placed.id);
    const known = { match: state?.match, lead: leadOf(placed, rows, state?.match), answers };
    const isAsked = placed.afterShootOut && !placed.fault && !placed.isRemoved;
    const row = isAsked ? withScoreAsked(placed, known) : placed;
    return stepOf(row, judge(row, state, setting));
  });
  return { steps, plan };
}
