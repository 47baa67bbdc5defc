const MINUTE = 60 * 1000;
const MAX_USUAL_STOPPAGE = 10;

/** Whether a minute such as 47 was entered while the first half's clock showed stoppage. */
function isFirstHalfStoppage(event, firstHalfClock, halfLength) {
  if (!firstHalfClock || event.addedTime > 0) return false;
  const { startedAt, stoppedAt } = firstHalfClock;
  if (stoppedAt && event.happenedAt > stoppedAt) return false;

  const isJustPastHalf = (minute) =>
    minute > halfLength && minute <= halfLength + MAX_USUAL_STOPPAGE;
  return isJustPastHalf(event.minute) && isJustPastHalf((event.happenedAt - startedAt) / MINUTE);
}

function firstHalfClockOf(match, events) {
  const restart = events.find(({ type, period }) => type === "periodStart" && period === 2);
  return restart ? restart.clockBefore : match.clock;
}

async function placeEvents(record, { batch, read }) {
  const match = await read(`matches/${record.id}`);
  const events = record.get("events");
  if (!match?.competition || !Array.isArray(events)) return;

  const halfLength = match.competition.matchLength / 2;
  const firstHalfClock = firstHalfClockOf(match, events);

  function placed(event) {
    if (event.period || !Number.isInteger(event.minute)) return event;
    if (isFirstHalfStoppage(event, firstHalfClock, halfLength)) {
      return { ...event, period: 1, minute: halfLength, addedTime: event.minute - halfLength };
    }
    return { ...event, period: event.minute <= halfLength ? 1 : 2 };
  }

  batch.update(record.ref, { events: events.map(placed) });
}

export default {
  format: 3,
  title: "each event with a minute gets its period",
  steps: [{ collection: "matchRecords", change: placeEvents }],
};
