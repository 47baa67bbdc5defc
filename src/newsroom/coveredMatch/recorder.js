import { formatMinute } from "../../../functions/domain/match/clock.js";
import { commandSchema, playerIdsNamedBy } from "../../../functions/domain/match/commandSchema.js";
import {
  requirePossibleUpdates,
  updateChangeSchema,
} from "../../../functions/domain/match/commentary.js";
import { seenEventIdsFor } from "../../../functions/domain/match/doubledEvents.js";
import { fullNameOf } from "../../../functions/domain/players/player.js";
import { parseInput } from "../../../functions/domain/schema.js";
import { newId } from "../../lib/newId.js";
import {
  applyEntry,
  correctionsOf,
  newEntry,
  newPlayerEntry,
  withWaitingEntries,
  withWaitingUpdates,
} from "../outbox/entries.js";
import { entriesOfMatch, matchStateIn } from "../outbox/outboxStore.js";
import { describeCommand } from "./describe.js";
import { commandsToListSubstitute } from "./lineupDraft.js";

// An entry carries its players' names: the record may have lost them by the time it is repaired.
function peopleNamedBy(command, players, record) {
  const people = {};
  for (const playerId of playerIdsNamedBy(command)) {
    const player = players.find(({ id }) => id === playerId) ?? record.people[playerId];
    if (player) people[playerId] = { name: player.name };
  }
  return people;
}

/**
 * Turns a reporter's acts on one match into entries of the outbox. A command is checked by the
 * server's own rules first, so a Refusal is thrown at the tap, with or without signal. `players`
 * are the `{ id, name }` of those whom the commands name.
 */
export function createRecorder(outbox, matchId) {
  const serverState = () => matchStateIn(outbox.getSnapshot(), matchId);
  const waiting = () => entriesOfMatch(outbox.getSnapshot(), matchId);

  function check(state, input, players) {
    const seenEventIds = input.event && seenEventIdsFor(input.event, state);
    const command = parseInput(commandSchema, {
      id: newId(),
      at: Date.now(),
      ...input,
      seenEventIds,
    });
    const people = peopleNamedBy(command, players, state.record);
    const nextState = applyEntry(state, { command, people });
    const label = describeCommand(command, state, nextState.record.people);
    return { nextState, entry: newEntry(state.match, { id: command.id, label, command, people }) };
  }

  function entriesFor(commands, players, earlierEntries) {
    let state = withWaitingEntries(serverState(), earlierEntries);
    const listings = commands.flatMap(({ event }) => commandsToListSubstitute(state, event));
    const entries = [];
    for (const command of [...listings, ...commands]) {
      const { entry, nextState } = check(state, command, players);
      entries.push(entry);
      state = nextState;
    }
    return entries;
  }

  /** Records all of the commands or none. */
  function enqueue(commands, players = []) {
    outbox.add(entriesFor(commands, players, waiting()));
  }

  /** The corrections that wait behind a repaired event are dropped, or they would undo the repair. */
  function repair(refusedEntry, changes, players) {
    const earlierEntries = waiting().slice(0, waiting().indexOf(refusedEntry));
    const entries = entriesFor([{ ...refusedEntry.command, ...changes }], players, earlierEntries);
    outbox.add(entries.slice(0, -1), refusedEntry);
    outbox.drop(correctionsOf(refusedEntry, waiting()).map(({ id }) => id));
    outbox.replace(entries.at(-1));
  }

  function addPlayer(fields) {
    const id = newId();
    outbox.add([newPlayerEntry(serverState().match, { id, fields })]);
    return { id, name: fullNameOf(fields) };
  }

  /** Null `fields` remove the update. */
  function saveUpdate(updateId, fields) {
    const updateChange = parseInput(updateChangeSchema, { id: newId(), updateId, fields });
    const label = fields ? `Aggiornamento ${formatMinute(fields)}` : "Aggiornamento tolto";
    const entry = newEntry(serverState().match, { id: updateChange.id, label, updateChange });
    const { record } = withWaitingEntries(serverState(), waiting());
    requirePossibleUpdates(withWaitingUpdates(serverState(), [...waiting(), entry]), record);
    outbox.add([entry]);
  }

  return { enqueue, repair, addPlayer, saveUpdate };
}
