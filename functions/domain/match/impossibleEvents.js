import { invalidInput } from "../refusal.js";
import { formatMinute } from "./clock.js";
import { isKick, isSameMoment, isSendingOff, timelineOf } from "./events.js";

const CARD_LIMITS = {
  yellow: { most: 2, excess: "ha già due ammonizioni" },
  red: { most: 1, excess: "è già stato espulso" },
};

function cardsTooMany({ events, people }) {
  const cards = events.filter(({ type, playerId }) => type in CARD_LIMITS && playerId !== null);
  return cards.flatMap((card, index) => {
    const { most, excess } = CARD_LIMITS[card.type];
    const isAlike = ({ type, playerId }) => type === card.type && playerId === card.playerId;
    if (cards.slice(0, index).filter(isAlike).length < most) return [];
    return [{ event: card, message: `${people[card.playerId].name} ${excess}.` }];
  });
}

// Within one minute the order is unknown: a scorer can be sent off for his celebration.
function kicksAfterSendingOff(record) {
  const events = timelineOf(record).filter(({ minute, playerId }) => minute !== null && playerId);
  return events.filter(isSendingOff).flatMap((card) =>
    events
      .slice(events.indexOf(card))
      .filter((event) => isKick(event) && event.playerId === card.playerId)
      .filter((kick) => !isSameMoment(kick, card))
      .map((kick) => ({
        event: kick,
        message: `${card.playerName}, espulso al ${formatMinute(card)}, non può aver tirato al ${formatMinute(kick)}.`,
      })),
  );
}

function faultsIn(record) {
  return [...cardsTooMany(record), ...kicksAfterSendingOff(record)];
}

function isSameFault(first, second) {
  return first.event.id === second.event.id && first.event.playerId === second.event.playerId;
}

/** Checks the `events` that are to replace a record's. A fault that it already held blocks no tap. */
export function requireNothingImpossible(record, events) {
  const isNew = (fault) => !faultsIn(record).some((stored) => isSameFault(stored, fault));
  const fault = faultsIn({ ...record, events }).find(isNew);
  if (fault) throw invalidInput(fault.message, "playerId");
}
