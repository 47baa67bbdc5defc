import { numberInStage } from "../competitions/schedule.js";
import { voidReasonOf } from "../match/fixture.js";
import { isUnplayed } from "../match/resultEntry.js";
import { resultOf } from "../standings/result.js";
import { placesOf } from "./places.js";
import { matchdayDateOf, roundRobinOf } from "./roundRobin.js";
import { dueTeamIdsOf, shownSidesOf } from "./sides.js";
import { dateOf, followsPlan, meetingKeyOf } from "./stageMatch.js";

const teamIdsOf = ({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId];

/** A team that has played in a group stays in it, whoever is now due: only the owner may change that. */
function membersOf(group, matches, known) {
  const dueIds = dueTeamIdsOf(group, known);
  const undue = matches.filter(
    (match) => !isUnplayed(match) && teamIdsOf(match).some((teamId) => !dueIds.includes(teamId)),
  );
  const isInterrupted = dueIds.includes(null) && !matches.every(isUnplayed);
  if (undue.length === 0 && !isInterrupted) return { teamIds: dueIds, isHeld: false, tasks: [] };

  const teamIds = [...new Set(matches.flatMap(teamIdsOf))].sort();
  const dispute = {
    type: "dispute",
    id: group.id,
    name: group.name,
    teamIds,
    due: shownSidesOf(group, dueIds, known),
    isCancelled: false,
    matchIds: undue.map(({ id }) => id),
  };
  return { teamIds, isHeld: true, tasks: undue.length > 0 ? [dispute] : [] };
}

function fixturesOf(group, { stage, firstMatchday }, { teamIds, isHeld }, known) {
  return roundRobinOf(teamIds, stage.meetings).map(({ meeting, ...drawn }) => {
    const stored = known.matches.get(meetingKeyOf(group.id, drawn.pair, meeting));
    const staysPut = stored && (isHeld || !followsPlan(stored));
    const number = staysPut ? numberInStage(stored.matchday) : drawn.number;
    const [homeTeamId, awayTeamId] = staysPut ? teamIdsOf(stored) : drawn.pair;
    return {
      matchday: firstMatchday + number - 1,
      ...dateOf(stored, matchdayDateOf(stage.dates, number)),
      homeTeamId,
      awayTeamId,
      voidReason: voidReasonOf({ homeTeamId, awayTeamId }, stage),
      stage: {
        id: stage.id,
        name: stage.name,
        round: `${stage.name} · ${number}ª giornata`,
        followsLeague: known.followsLeague,
        group: { id: group.id, name: group.name, meeting },
      },
    };
  });
}

function tableOf(stage, teamIds, matches, { rules }) {
  const teams = Object.fromEntries(teamIds.map((teamId) => [teamId, rules.teams[teamId]]));
  const { penalties, exclusions, tieOrders } = stage;
  const groupRules = { teams, tieBreak: rules.tieBreak, penalties, exclusions, tieOrders };
  return placesOf(groupRules, matches.map(resultOf).filter(Boolean), stage);
}

function followGroup(group, setting, known) {
  const { id, name } = group;
  const matches = [...known.matches.values()].filter(({ stage }) => stage.group?.id === id);
  const { tasks, ...members } = membersOf(group, matches, known);
  const qualifyingPlaces = known.wantedPlaces
    .filter(({ groupId }) => groupId === id)
    .map(({ place }) => place);
  const shown = { id, name, sides: shownSidesOf(group, members.teamIds, known), qualifyingPlaces };
  if (members.teamIds.includes(null))
    return { shown: { ...shown, table: [] }, fixtures: [], tasks };

  const table = tableOf(setting.stage, members.teamIds, matches, known);
  known.tables.set(id, { ...table, name, stageId: setting.stage.id });
  return {
    shown: { ...shown, table: table.rows },
    fixtures: fixturesOf(group, setting, members, known),
    tasks,
  };
}

/** Works a stage of groups out, and adds the table of each to what is `known`. */
export function followGroups(stage, firstMatchday, known) {
  const { id, name, penalties, exclusions, tieOrders } = stage;
  const groups = stage.groups.map((group) => followGroup(group, { stage, firstMatchday }, known));
  const fixtures = groups.flatMap((group) => group.fixtures);
  const tasks = groups.flatMap((group) => group.tasks);
  if (fixtures.some(({ day }) => day === null)) tasks.push({ type: "undatedGroups", id, name });

  const isOver = stage.groups.every((group) => known.tables.get(group.id)?.isOver);
  return {
    shown: { isOver, penalties, exclusions, tieOrders, groups: groups.map((group) => group.shown) },
    fixtures,
    tasks,
  };
}
