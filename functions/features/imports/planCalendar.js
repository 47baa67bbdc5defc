import { entrantsOf, hasLeague } from "../../domain/competitions/competition.js";
import { isLeagueMatchday } from "../../domain/competitions/schedule.js";
import { playingIdsIn } from "../../domain/spreadsheets/pairs.js";
import { planCup } from "../../domain/spreadsheets/planCup.js";
import { locateRows, planLeague } from "../../domain/spreadsheets/planLeague.js";
import { readImportMemory } from "../../storage/importMemory.js";
import { readMatchStates, readSchedule } from "../../storage/readMatches.js";
import { stagePlanRef } from "../../storage/stagePlans.js";
import { withGrounds } from "./grounds.js";

export async function readStageStates(db, competitionId) {
  const entries = await readSchedule({ db }, competitionId);
  const ids = entries.filter(({ matchday }) => !isLeagueMatchday(matchday)).map(({ id }) => id);
  return readMatchStates({ db }, ids);
}

async function planLeagueRows(db, rows, entries, setting) {
  const located = locateRows(rows, entries, setting);
  const ids = new Set(located.map(({ id }) => id));
  const storedIds = entries.map(({ id }) => id).filter((id) => ids.has(id));
  const states = await readMatchStates({ db }, storedIds);
  const statesById = new Map(states.map((state) => [state.match.id, state]));
  return planLeague(located, { entries, statesById }, setting);
}

async function planTieRows(db, rows, setting) {
  if (rows.length === 0) return { steps: [] };
  const { id } = setting.competition;
  const storedPlan = (await stagePlanRef(db, id).get()).data() ?? null;
  const states = await readStageStates(db, id);
  return { ...planCup(rows, { plan: storedPlan, states }, setting), storedPlan };
}

/** The listed teams that a calendar leaves with no match, such as last season's relegated ones. */
function idleTeamNamesOf(competition, fixtures) {
  const playingIds = playingIdsIn(fixtures);
  const idle = entrantsOf(competition).filter(({ id }) => !playingIds.has(id));
  return hasLeague(competition) ? idle.map(({ name }) => name) : [];
}

/** The `steps` for a target's rows, with what storing them takes. It reads only their matches. */
export async function planCalendar({ db, now }, target) {
  const { competition, teamIdByName } = target;
  const withTeams = target.rows.map((row) => {
    return {
      ...row,
      homeTeamId: teamIdByName.get(row.home),
      awayTeamId: teamIdByName.get(row.away),
    };
  });
  const [rows, entries, { saidById }] = await Promise.all([
    withGrounds(db, withTeams, competition),
    readSchedule({ db }, competition.id),
    readImportMemory(db, competition.id),
  ]);
  const setting = { ...target, saidById, now: now() };
  const leagueSteps = await planLeagueRows(
    db,
    rows.filter(({ isOfTie }) => !isOfTie),
    entries,
    setting,
  );
  const { steps: tieSteps, ...plans } = await planTieRows(
    db,
    rows.filter(({ isOfTie }) => isOfTie),
    setting,
  );
  return {
    steps: [...leagueSteps, ...tieSteps],
    idleTeamNames: idleTeamNamesOf(competition, [...entries, ...rows]),
    saidById,
    ...plans,
  };
}
