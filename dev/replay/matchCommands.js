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

function liveCommands({ events }, halfLength, ids) {
  const inOrder = events.toSorted(
    (first, second) =>
      first.minute - second.minute || (first.addedTime ?? 0) - (second.addedTime ?? 0),
  );
  const commands = inOrder.map((event, index) => eventCommand(event, inOrder.slice(0, index), ids));
  return [
    { type: "start" },
    ...commands.filter(({ event }) => event.minute <= halfLength),
    { type: "endFirstHalf" },
    { type: "startSecondHalf" },
    ...commands.filter(({ event }) => event.minute > halfLength),
    { type: "finish" },
  ];
}

function lineupCommands({ lineups }, ids) {
  return Object.entries(lineups ?? {}).map(([side, lineup]) => {
    const players = lineup.map(({ player, starter }) => ({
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
  const { homeScore, awayScore } = match;
  const isAwarded = Boolean(match.awarded || match.bothLose);
  const commands = lineupCommands(match, ids);

  if (match.events?.length > 0) {
    commands.push(...liveCommands(match, halfLength, ids));
  } else if (!isAwarded && Number.isInteger(homeScore)) {
    commands.push({ type: "recordResult", homeScore, awayScore });
  }
  if (isAwarded) commands.push({ type: "award", awarded: awardOf(match) });
  return commands;
}
