// A phone's clock can be minutes off. The Console works by that clock throughout, and instants are
// converted on their way to the server and back. `clockOffset` is the server's time less the phone's.

/**
 * The server read its clock at some moment between `sentAt` and `repliedAt`. The offset moves only
 * as far as that proves it wrong, so a slow call never shifts a phone that has the right time.
 */
export function correctedOffset(clockOffset, { sentAt, serverTime, repliedAt }) {
  const least = serverTime - repliedAt;
  const most = serverTime - sentAt;
  return Math.min(Math.max(clockOffset, least), most);
}

export function commandInServerTime(command, clockOffset) {
  return command.at ? { ...command, at: command.at + clockOffset } : command;
}

/** Converts the match's clock, and those that its whistles would put back if they were undone. */
export function stateInPhoneTime({ match, record, ...rest }, clockOffset) {
  function convert({ period, startedAt, stoppedAt }) {
    return {
      period,
      startedAt: startedAt - clockOffset,
      stoppedAt: stoppedAt === null ? null : stoppedAt - clockOffset,
    };
  }

  const events = record.events.map((event) =>
    event.clockBefore ? { ...event, clockBefore: convert(event.clockBefore) } : event,
  );
  return {
    ...rest,
    match: match.clock ? { ...match, clock: convert(match.clock) } : match,
    record: { ...record, events },
    clockOffset,
  };
}
