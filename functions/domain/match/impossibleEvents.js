import { invalidInput } from "../refusal.js";
import { formatMinute } from "./clock.js";
import { isSameMoment, isSendingOff, isShot, timelineOf } from "./events.js";

const CARD_LIMITS = {
  yellow: { max: 2, excess: "ha già due ammonizioni" },
  red: { max: 1, excess: "è già stato espulso" },
};

function cardsTooMany({ events, people }) {
  const cards = events.filter(({ type, playerId }) => type in CARD_LIMITS && playerId !== null);
  return cards.flatMap((card, index) => {
    const { max, excess } = CARD_LIMITS[card.type];
    const isAlike = ({ type, playerId }) => type === card.type && playerId === card.playerId;
    if (cards.slice(0, index).filter(isAlike).length < max) return [];
    return [{ event: card, message: `${people[card.playerId].name} ${excess}.` }];
  });
}

// Within one minute the order is unknown: a scorer can be sent off for his celebration.
function shotsAfterSendingOff(record) {
  const events = timelineOf(record).filter(({ minute, playerId }) => minute !== null && playerId);
  return events.filter(isSendingOff).flatMap((card) =>
    events
      .slice(events.indexOf(card))
      .filter((event) => isShot(event) && event.playerId === card.playerId)
      .filter((shot) => !isSameMoment(shot, card))
      .map((shot) => ({
        event: shot,
        message: `${card.playerName}, espulso al ${formatMinute(card)}, non può aver tirato al ${formatMinute(shot)}.`,
      })),
  );
}

function faultsIn(record) {
  return [...cardsTooMany(record), ...shotsAfterSendingOff(record)];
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
