import { invalidInput } from "../refusal.js";

function startersOnlyIn(lineup, other) {
  const startersOf = (listed) => (listed?.players ?? []).filter(({ starter }) => starter);
  const otherIds = startersOf(other).map(({ playerId }) => playerId);
  return startersOf(lineup).filter(({ playerId }) => !otherIds.includes(playerId));
}

/**
 * The starters who were later substituted and whom a new line-up no longer starts, each with the
 * player who takes their place, as `{ wrongId, rightId }`. Among several, the shirt tells.
 */
export function starterSwapsOf(record, side, lineup) {
  const newcomers = startersOnlyIn(lineup, record.lineups[side]);
  const dropped = startersOnlyIn(record.lineups[side], lineup);
  const wentOff = ({ playerId }) => record.events.some((event) => event.playerOutId === playerId);
  const isOneForOne = dropped.length === 1 && newcomers.length === 1;

  return dropped.filter(wentOff).map(({ playerId, shirtNumber }) => {
    const hasHisShirt = (newcomer) => shirtNumber !== null && newcomer.shirtNumber === shirtNumber;
    const right = isOneForOne ? newcomers[0] : newcomers.find(hasHisShirt);
    if (!right) {
      const { name } = record.people[playerId];
      throw invalidInput(
        `${name} è stato sostituito: metti al suo posto un titolare con la sua maglia, o togli prima il cambio.`,
      );
    }
    return { wrongId: playerId, rightId: right.playerId };
  });
}

function withSwap(record, { wrongId, rightId }) {
  const newIds = { [wrongId]: rightId };
  const bringsOnRight = ({ type, playerId }) => type === "substitution" && playerId === rightId;
  // A starter cannot also have come on, so the two were taken for each other.
  if (record.events.some(bringsOnRight)) newIds[rightId] = wrongId;

  const idOf = (playerId) => newIds[playerId] ?? playerId;

  function passed(byPlayer) {
    const entries = Object.entries(byPlayer).map(([playerId, value]) => [idOf(playerId), value]);
    return Object.fromEntries(entries);
  }

  function withNewIds(event) {
    return { ...event, playerId: idOf(event.playerId), playerOutId: idOf(event.playerOutId) };
  }

  return {
    ...record,
    events: record.events.map(withNewIds),
    doubledEvents: record.doubledEvents.map(withNewIds),
    ratings: passed(record.ratings),
    ...(record.ratingComments && { ratingComments: passed(record.ratingComments) }),
    minutesOverrides: passed(record.minutesOverrides),
  };
}

/** A record in which each swapped starter's events, rating and minutes are the right player's. */
export function withStartersSwapped(record, side, lineup) {
  return starterSwapsOf(record, side, lineup).reduce(withSwap, record);
}
