import { CARD_TYPES, isGoal, scoringTeamId, timelineOf } from "../match/events.js";
import { appearancesOf } from "../match/pitch.js";
import { byShirtNumber } from "../match/shirts.js";
import { sideOf, SIDES, teamIdOn } from "../match/sides.js";

// Who entered an event, and when, is the newsroom's business.
function printedEventOf(event, match) {
  const { id, type, minute, addedTime, secondYellow } = event;
  const { playerId, playerName, playerOutId, playerOutName } = event;
  const people = { playerId, playerName, playerOutId, playerOutName };
  const side = sideOf(match, scoringTeamId(event, match));
  return { id, type, minute, addedTime, secondYellow, side, ...people };
}

function sideBoxScoreOf(state, side) {
  const { match, record } = state;
  const events = timelineOf(record)
    .filter((event) => event.teamId === teamIdOn(match, side))
    .map((event) => printedEventOf(event, match));
  const areMinutesSet = match.status === "finished" && match.homeScore !== null;
  const appearances = areMinutesSet ? appearancesOf(state) : [];

  function lineOf({ playerId, shirtNumber, starter }) {
    const appearance = appearances.find((candidate) => candidate.playerId === playerId);
    return {
      playerId,
      name: record.people[playerId].name,
      shirtNumber,
      starter,
      minutes: appearance?.minutesPlayed ?? null,
      events: events.filter((event) => [event.playerId, event.playerOutId].includes(playerId)),
    };
  }

  const lines = (record.lineups[side]?.players ?? []).map(lineOf).sort(byShirtNumber);
  return {
    coach: record.lineups[side]?.coach ?? null,
    starters: lines.filter(({ starter }) => starter),
    bench: lines.filter(({ starter }) => !starter),
    substitutions: events.filter(({ type }) => type === "substitution"),
  };
}

/** The Italian tabellino. A goal's `side` is the one that it counts for. */
export function boxScoreOf(state) {
  const events = timelineOf(state.record).map((event) => printedEventOf(event, state.match));
  const [home, away] = SIDES.map((side) => sideBoxScoreOf(state, side));
  return {
    home,
    away,
    referee: state.record.referee,
    goals: events.filter(isGoal),
    missedPenalties: events.filter(({ type }) => type === "penaltyMiss"),
    cards: events.filter(({ type }) => CARD_TYPES.includes(type)),
  };
}
