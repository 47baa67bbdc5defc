import { isGoal } from "../../functions/domain/match/events.js";
import { otherSide } from "../../functions/domain/match/sides.js";
import { USUAL_EXTRA_PERIOD } from "../../functions/domain/match/tie.js";
import { inPlayingOrder } from "./eventOrder.js";

const isAwarded = (match) => Boolean(match.awarded || match.bothLose);
const hasScore = (match) => Number.isInteger(match.homeScore);

function eventCommand(event, earlierEvents, ids) {
  const { side, player, minute, addedTime } = event;
  const wasBooked = earlierEvents.some(
    (earlier) => earlier.type === "yellow" && earlier.side === side && earlier.player === player,
  );
  // The file has a second yellow as one red card. A reporter taps the yellow.
  const type = event.secondYellow && wasBooked ? "yellow" : event.type;
  const people = {
    playerId: ids.player(side, player),
    playerOutId: ids.player(side, event.playerOut),
  };
  return {
    type: "addEvent",
    event: { type, minute, addedTime, teamId: ids.team(side), ...people },
  };
}

function resultCommand({ homeScore, awayScore, extraTime, shootOut }) {
  return {
    type: "recordResult",
    homeScore,
    awayScore,
    extraTime: Boolean(extraTime),
    shootOut: shootOut ? { homeScore: shootOut[0], awayScore: shootOut[1] } : null,
  };
}

function tellsEveryGoal({ events, homeScore, awayScore }) {
  const scoringSides = events
    .filter(isGoal)
    .map(({ type, side }) => (type === "ownGoal" ? otherSide(side) : side));
  const goalsFor = (side) => scoringSides.filter((scoring) => scoring === side).length;
  return goalsFor("home") === homeScore && goalsFor("away") === awayScore;
}

// A file has the score of a shoot-out, and not its kicks.
function closingCommand(match) {
  if (isAwarded(match) || (tellsEveryGoal(match) && !match.shootOut)) return { type: "finish" };
  return hasScore(match) ? resultCommand(match) : { type: "suspend" };
}

/** Each period, with the minute `after` which it is played and the `whistles` that lead to it. */
function periodsOf({ extraTime }, halfLength) {
  const halves = [
    { after: -Infinity, whistles: ["start"] },
    { after: halfLength, whistles: ["endFirstHalf", "startSecondHalf"] },
  ];
  const extraHalves = [
    { after: 2 * halfLength, whistles: ["endRegularTime", "startExtraTime"] },
    {
      after: 2 * halfLength + USUAL_EXTRA_PERIOD,
      whistles: ["endFirstExtraHalf", "startSecondExtraHalf"],
    },
  ];
  return extraTime ? [...halves, ...extraHalves] : halves;
}

function liveCommands(match, halfLength, ids) {
  const events = inPlayingOrder(match.events);
  const commands = events.map((event, index) => eventCommand(event, events.slice(0, index), ids));
  const periods = periodsOf(match, halfLength);
  const periodOf = ({ event }) => periods.findLast(({ after }) => (event.minute ?? 0) > after);
  const played = periods.flatMap((period) => [
    ...period.whistles.map((type) => ({ type })),
    ...commands.filter((command) => periodOf(command) === period),
  ]);
  return [...played, closingCommand(match)];
}

function lineupCommands({ lineups }, ids) {
  return Object.entries(lineups ?? {}).map(([side, lineup]) => {
    const players = (lineup ?? []).map(({ player, starter }) => ({
      playerId: ids.player(side, player),
      starter,
    }));
    return { type: "setLineup", side, lineup: { players } };
  });
}

function awardOf({ homeScore, awayScore, bothLose }) {
  if (!bothLose) return { homeScore, awayScore };
  const [scored, conceded] = bothLose.split("-").map(Number);
  return { homeScore: scored, awayScore: conceded, bothLose: true };
}

/** What an editor would send for one match of a season file, in order. */
export function commandsOfMatch(match, halfLength, ids) {
  const commands = lineupCommands(match, ids);

  if (match.events?.length > 0) {
    commands.push(...liveCommands(match, halfLength, ids));
  } else if (!isAwarded(match) && hasScore(match)) {
    commands.push(resultCommand(match));
  }
  if (isAwarded(match)) commands.push({ type: "award", awarded: awardOf(match) });
  return commands;
}
