import { applyCommand } from "../../functions/domain/match/applyCommand.js";
import { commandSchema } from "../../functions/domain/match/commandSchema.js";
import { addDays, dayOf } from "../../functions/domain/time.js";

const POSTPONEMENT = [{ type: "takeBack" }, { type: "postpone" }];

function firstFreeDayAfter(day, matches) {
  const next = addDays(day, 1);
  return matches.some((match) => match.day === next) ? firstFreeDayAfter(next, matches) : next;
}

function after(commands, played, now) {
  let state = played;
  for (const command of commands) {
    const parsed = commandSchema.parse({ id: `incident-${command.type}`, ...command });
    state = applyCommand(state, parsed, { editorId: state.match.ownerId, now });
  }
  return state;
}

/**
 * A region in which a competition's three latest matches went wrong: one was awarded, one is
 * postponed, and one has a day for its recovery but no time yet.
 */
export function withIncidents(region, { competitionId, now }) {
  const league = region.matches
    .map(({ match }) => match)
    .filter((match) => match.competitionId === competitionId);
  const [awarded, postponed, moved] = league
    .filter(({ status }) => status === "finished")
    .slice(-3);
  const day = firstFreeDayAfter(dayOf(now), league);
  const commandsById = {
    [awarded.id]: [{ type: "award", awarded: { homeScore: 0, awayScore: 3 } }],
    [postponed.id]: POSTPONEMENT,
    [moved.id]: [...POSTPONEMENT, { type: "reschedule", day }],
  };
  const matches = region.matches.map((state) =>
    after(commandsById[state.match.id] ?? [], state, now),
  );
  return { ...region, matches };
}
