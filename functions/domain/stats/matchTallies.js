import { isPlayerGoal, isSendingOff, timelineOf } from "../match/events.js";
import { appearancesOf, playedLengthOf } from "../match/pitch.js";
import { teamIdOn } from "../match/sides.js";
import { resultFor } from "../standings/result.js";
import { withoutZeros } from "./tally.js";

function countOfType(events, type) {
  return events.filter((event) => event.type === type).length;
}

/** A second yellow is a sending-off, not a booking; with its red card entered too, it is one. */
export function cardsIn(events) {
  const bookings = events.filter((event) => event.type === "yellow" && !event.secondYellow);
  const sentOff = new Set(events.filter(isSendingOff).map((event) => event.playerId ?? event.id));
  return { yellows: bookings.length, reds: sentOff.size };
}

function deedsIn(events) {
  return {
    goals: events.filter(isPlayerGoal).length,
    penalties: countOfType(events, "penaltyGoal"),
    missedPenalties: countOfType(events, "penaltyMiss"),
    ownGoals: countOfType(events, "ownGoal"),
    ...cardsIn(events),
  };
}

function tallyWithAppearance(deeds, { starter, minutesPlayed, rating }, state, side) {
  const { match } = state;
  const playedHalf = minutesPlayed >= playedLengthOf(state) / 2;
  return {
    ...deeds,
    appearances: 1,
    starts: Number(starter),
    minutes: minutesPlayed,
    goalsInAppearances: deeds.goals,
    wins: Number(!match.voidReason && resultFor(side, match.awarded ?? match).outcome === "won"),
    voidAppearances: Number(Boolean(match.voidReason)),
    longAppearances: Number(playedHalf),
    cleanSheets: Number(playedHalf && resultFor(side, match).ga === 0),
    appearancesWithCard: Number(deeds.yellows + deeds.reds > 0),
    ratings: rating === null ? [] : [rating],
  };
}

// A card can be shown on the bench. Whoever kicked the ball played, for a time that nobody noted.
function tallyWithoutAppearance(deeds, hasLineup) {
  const kickedTheBall = deeds.goals + deeds.missedPenalties + deeds.ownGoals > 0;
  return { ...deeds, matchesWithoutLineup: Number(kickedTheBall || !hasLineup), ratings: [] };
}

/**
 * The tally of each player of a side in a finished match, by id. An awarded result decides who
 * won, and the rest follows the pitch; a match awarded without being played gives none.
 */
export function matchTalliesOf(state, side) {
  const { match, record } = state;
  if (match.homeScore === null) return {};

  const isOfTeam = ({ teamId }) => teamId === teamIdOn(match, side);
  const events = timelineOf(record).filter(isOfTeam);
  const appearances = appearancesOf(state).filter(isOfTeam);
  const namedIds = [...appearances, ...events].flatMap((item) => [item.playerId, item.playerOutId]);

  function tallyOf(playerId) {
    const isOfPlayer = (item) => item.playerId === playerId;
    const deeds = deedsIn(events.filter(isOfPlayer));
    const appearance = appearances.find(isOfPlayer);
    return appearance
      ? tallyWithAppearance(deeds, appearance, state, side)
      : tallyWithoutAppearance(deeds, appearances.length > 0);
  }

  const playerIds = [...new Set(namedIds.filter(Boolean))];
  return Object.fromEntries(playerIds.map((id) => [id, withoutZeros(tallyOf(id))]));
}
