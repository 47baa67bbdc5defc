import { invalidInput } from "../refusal.js";
import { isWhistle, kickoffIdOf, publicTimelineOf, scoreFrom } from "./events.js";
import { appearancesOf } from "./pitch.js";
import { otherSide, sideOf, SIDES } from "./sides.js";

const LATEST_EVENT_COUNT = 3;

/**
 * A record is all that was entered for a match; only the server reads it. Events are in the order
 * of entry. `people` holds a summary of each player named, and `handledIds` the commands that must
 * not take effect again. `revision` counts the changes, so a phone can tell the newer of two.
 */
export const EMPTY_RECORD = {
  events: [],
  doubledEvents: [],
  lineups: { home: null, away: null },
  referee: null,
  minutesOverrides: {},
  ratings: {},
  people: {},
  playerIds: [],
  handledIds: [],
  revision: 0,
  unfiledChanges: [],
};

export function namedPlayerIds({ events, doubledEvents, lineups }) {
  const inEvents = [...events, ...doubledEvents].flatMap((event) => [
    event.playerId,
    event.playerOutId,
  ]);
  const listed = SIDES.flatMap((side) => lineups[side]?.players ?? []);
  return [...new Set([...inEvents, ...listed.map(({ playerId }) => playerId)])].filter(Boolean);
}

function requirePlayersOnTheirSides({ match, record }) {
  for (const { teamId, playerId } of record.events) {
    const opponents = record.lineups[otherSide(sideOf(match, teamId))]?.players ?? [];
    if (opponents.some((opponent) => opponent.playerId === playerId)) {
      const { name } = record.people[playerId];
      throw invalidInput(
        `${name} è in distinta con una squadra e ha un evento con l'altra.`,
        "playerId",
      );
    }
  }
}

// A tap or a change from before a merge may name both of the players who are now one.
function requireNobodyTwice({ events, lineups, people }) {
  const listed = SIDES.flatMap((side) => lineups[side]?.players ?? []);
  const listedIds = listed.map(({ playerId }) => playerId);
  const twice =
    listed.find(({ playerId }, index) => listedIds.indexOf(playerId) < index) ??
    events.find(({ playerId, playerOutId }) => playerId && playerId === playerOutId);
  if (twice) {
    const { name } = people[twice.playerId];
    throw invalidInput(`${name} comparirebbe due volte: due schede sono state unite in una.`);
  }
}

function latestEventsOf(record) {
  return publicTimelineOf(record)
    .filter((event) => !isWhistle(event) && event.minute !== null)
    .slice(-LATEST_EVENT_COUNT)
    .map(({ id, type, minute, addedTime, teamId, playerId, playerName, secondYellow }) => {
      return { id, type, minute, addedTime, teamId, playerId, playerName, secondYellow };
    });
}

// Most matches have neither, and their documents stay without the fields.
function withoutEmptyDeciders({ extraTime, shootOut, ...match }) {
  return { ...match, ...(extraTime && { extraTime }), ...(shootOut && { shootOut }) };
}

function withCommentaryCount({ commentary: outdated, ...match }, record) {
  const commentary = record.commentaries?.[kickoffIdOf(record)];
  return commentary ? { ...match, commentary } : match;
}

/** Works out again all that follows from a record, so that nothing is ever counted up or down. */
export function recomputeMatch({ match, record }) {
  requireNobodyTwice(record);
  requirePlayersOnTheirSides({ match, record });
  const playerIds = namedPlayerIds(record);
  const people = Object.fromEntries(playerIds.map((id) => [id, record.people[id]]));
  const appearances = appearancesOf({ match, record });
  return {
    record: { ...record, playerIds, people },
    match: {
      ...withCommentaryCount(withoutEmptyDeciders(match), record),
      ...(match.homeScore !== null && scoreFrom(record.events, match)),
      latestEvents: latestEventsOf(record),
      hasLineups: appearances.length > 0,
      lineupTeamIds: [...new Set(appearances.map(({ teamId }) => teamId))],
      hasRatings: appearances.some(({ rating }) => rating !== null),
    },
  };
}

export function withMatch(state, changes) {
  return { ...state, match: { ...state.match, ...changes } };
}

export function withRecord(state, changes) {
  return { ...state, record: { ...state.record, ...changes } };
}

export function withEvent(state, event) {
  return withRecord(state, { events: [...state.record.events, event] });
}
