import { applyCommand } from "../../functions/domain/match/applyCommand.js";
import { commandSchema } from "../../functions/domain/match/commandSchema.js";
import { goalsOf, isPlayerGoal } from "../../functions/domain/match/events.js";
import { appearancesOf } from "../../functions/domain/match/pitch.js";
import {
  EMPTY_RECORD,
  recomputeMatch,
  withRecord,
} from "../../functions/domain/match/matchRecord.js";
import { SIDES, teamIdOn } from "../../functions/domain/match/sides.js";
import { playerSummaryOf } from "../../functions/domain/players/player.js";
import { MINUTE } from "../../functions/domain/time.js";
import { somePersonName } from "./names.js";

// It tells the demo's own commands from those of a person who is trying it.
export const DEMO_COMMAND_PREFIX = "demo-";
export const INTERVAL_MINUTES = 15;
export const RESULT_COMES_AFTER = 150 * MINUTE;
// Shirt numbers, each as often as its wearer scores.
const SCORING_SHIRTS = [9, 9, 9, 9, 11, 11, 11, 10, 10, 7, 7, 8, 6, 5];

// A squad is in order of shirt number: eleven regulars, then a reserve for some of them.
const RESERVE_OF_SHIRT = { 3: 13, 4: 14, 6: 15, 8: 16, 11: 17, 10: 18 };

function planSide(squad, teamId, matchLength, random) {
  const idOf = (shirt) => squad[shirt - 1].id;
  const starterIds = new Map(squad.slice(0, 11).map(({ id }, index) => [index + 1, id]));
  const changes = new Map();
  for (const [key, reserve] of Object.entries(RESERVE_OF_SHIRT)) {
    const shirt = Number(key);
    const [first, second] = random.chance(0.2) ? [reserve, shirt] : [shirt, reserve];
    starterIds.set(shirt, idOf(first));
    const minute = random.between(matchLength / 2 + 5, matchLength - 2);
    const change = {
      type: "substitution",
      minute,
      playerOutId: idOf(first),
      playerId: idOf(second),
    };
    if (random.chance(0.5)) changes.set(shirt, change);
  }

  function eventBy(shirt, type) {
    const minute = random.between(2, matchLength);
    const change = changes.get(shirt);
    return {
      type,
      minute,
      playerId: change?.minute <= minute ? change.playerId : starterIds.get(shirt),
    };
  }

  const events = [...changes.values()];
  for (let attack = 0; attack < 6; attack += 1) {
    const type = random.chance(0.1) ? "penaltyGoal" : "goal";
    if (random.chance(0.25)) events.push(eventBy(random.pick(SCORING_SHIRTS), type));
  }
  for (const shirt of [2, 5, 7]) {
    if (random.chance(0.35)) events.push(eventBy(shirt, "yellow"));
  }
  if (random.chance(0.04)) events.push({ ...eventBy(2, "red"), minute: matchLength });
  if (random.chance(0.03)) events.push(eventBy(4, "ownGoal"));
  if (random.chance(0.03)) events.push(eventBy(9, "penaltyMiss"));

  const players = squad.slice(0, 18).map(({ id }, index) => {
    return { playerId: id, shirtNumber: index + 1, starter: [...starterIds.values()].includes(id) };
  });
  return { players, events: events.map((event) => ({ ...event, teamId })) };
}

function liveCommands({ kickoff, competition }, events, minutesLate) {
  const half = competition.matchLength / 2;
  const after = (minutes) => kickoff + (minutesLate + minutes) * MINUTE;
  const commands = [
    { type: "start", at: after(0) },
    { type: "endFirstHalf", at: after(half + 1) },
    { type: "startSecondHalf", at: after(half + INTERVAL_MINUTES) },
    { type: "finish", at: after(2 * half + INTERVAL_MINUTES + 4) },
    ...events.map((event) => {
      const at = after(event.minute - 0.5 + (event.minute > half ? INTERVAL_MINUTES : 0));
      return { type: "addEvent", event, at };
    }),
  ];
  return commands.sort((first, second) => first.at - second.at);
}

function afterTheFactCommands(match, events) {
  const [homeScore, awayScore] = match.teamIds.map((id) => goalsOf(id, events, match).length);
  const commands = [
    { type: "recordResult", homeScore, awayScore },
    { type: "reopen" },
    ...events.map((event) => ({ type: "addEvent", event })),
    { type: "close" },
  ];
  return commands.map((command) => ({ ...command, at: match.kickoff + RESULT_COMES_AFTER }));
}

function withRatings(state, random) {
  const ratings = appearancesOf(state)
    .filter(({ minutesPlayed }) => minutesPlayed >= 15)
    .map(({ playerId }) => {
      const goals = state.record.events.filter(
        (event) => isPlayerGoal(event) && event.playerId === playerId,
      );
      return [playerId, Math.min(9, random.between(10, 14) / 2 + goals.length)];
    });
  return recomputeMatch(withRecord(state, { ratings: Object.fromEntries(ratings) }));
}

function coveredCommands(match, plans, { squads, random, minutesLate }) {
  const events = plans.flatMap((plan) => plan.events);
  return [
    ...plans.map(({ side, players }) => ({
      type: "setLineup",
      side,
      lineup: { players, coach: squads[side].coach },
    })),
    { type: "setReferee", referee: somePersonName(random) },
    ...(match.competition.liveCovered
      ? liveCommands(match, events, minutesLate)
      : afterTheFactCommands(match, events)),
  ];
}

function resultCommands(match, plans) {
  const [home, away] = plans.map(({ events }) => events.filter(isPlayerGoal));
  return [
    {
      type: "recordResult",
      homeScore: home.length,
      awayScore: away.length,
      scorers: { home, away },
      at: match.kickoff + RESULT_COMES_AFTER,
    },
  ];
}

/** A match as far as it has got by `now`, played through the commands that an editor sends. */
export function playMatch(match, squads, { random, now, resultsOnly, minutesLate }) {
  let state = { match, record: EMPTY_RECORD };
  if (match.kickoff > now) return state;

  const { matchLength, liveCovered } = match.competition;
  const plans = SIDES.map((side) => ({
    side,
    ...planSide(squads[side].players, teamIdOn(match, side), matchLength, random),
  }));
  const planned = resultsOnly
    ? resultCommands(match, plans)
    : coveredCommands(match, plans, { squads, random, minutesLate });
  const commands = planned
    .map((command, index) =>
      commandSchema.parse({ id: DEMO_COMMAND_PREFIX + index, at: match.kickoff, ...command }),
    )
    .filter(({ at }) => at <= now);

  const everyone = SIDES.flatMap((side) => squads[side].players);
  const people = Object.fromEntries(everyone.map((player) => [player.id, playerSummaryOf(player)]));
  for (const command of commands) {
    state = applyCommand(state, command, { editorId: match.ownerId, now: command.at, people });
  }
  const isRated = liveCovered && state.match.status === "finished";
  return withRecord(isRated ? withRatings(state, random) : state, { revision: 1 });
}
