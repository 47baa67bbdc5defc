import { commandSchema } from "../../../functions/domain/match/commandSchema.js";
import { seenResultOf } from "../../../functions/domain/match/resultEntry.js";
import { notPossibleNow } from "../../../functions/domain/refusal.js";
import { parseInput } from "../../../functions/domain/schema.js";
import { SECOND } from "../../../functions/domain/time.js";
import { withDeadline } from "../../lib/errors.js";
import { newId } from "../../lib/newId.js";
import { uniqueById } from "../../utils/uniqueById.js";
import { newEntry, newPlayerEntry } from "../outbox/entries.js";
import { entriesOfMatch } from "../outbox/outboxStore.js";
import { sendingStatusOf } from "../outbox/sendingStatus.js";
import { describeCommand } from "./describe.js";

const MAX_WAIT_FOR_ANSWER = 15 * SECOND;

function scorersIn(input) {
  return Object.values(input.scorers ?? {}).flat();
}

/** The scorers of a result whom no roster has yet, as `{ id, fields }`. */
export function newPlayersIn(input) {
  const added = scorersIn(input).filter(({ newPlayer }) => newPlayer);
  return uniqueById(added.map(({ playerId, newPlayer }) => ({ id: playerId, fields: newPlayer })));
}

export function newDeskEntry(match, input) {
  const command = parseInput(commandSchema, { id: newId(), ...input });
  const names = scorersIn(input).map(({ playerId, playerName }) => [
    playerId,
    { name: playerName },
  ]);
  return newEntry(match, {
    id: command.id,
    label: describeCommand(command, { match }),
    command,
    people: Object.fromEntries(names.filter(([playerId]) => playerId)),
  });
}

function isRepeat(entry, lastEntry) {
  const contentOf = ({ id, seenResult, teamIds, ...content }) => JSON.stringify(content);
  return contentOf(entry.command) === contentOf(lastEntry.command ?? {});
}

// The desk's match lacks what waits on this phone, so it tells nothing about a result behind that.
function asFirstOfItsMatch(entry, match) {
  if (entry.command.type !== "recordResult") return entry;
  const seen = { seenResult: seenResultOf(match), teamIds: [match.homeTeamId, match.awayTeamId] };
  return { ...entry, command: { ...entry.command, ...seen } };
}

/** Puts an entry after all the others of its match. Returns the id under which it waits. */
function enqueue(outbox, match, entry, newPlayers) {
  const earlier = entriesOfMatch(outbox.getSnapshot(), entry.matchId);
  const last = earlier.at(-1);
  const refused = earlier.find(({ refusal }) => refusal);

  if (refused) {
    const isItsCorrection = refused === last && refused.command?.type === entry.command.type;
    if (!isItsCorrection) {
      throw notPossibleNow(sendingStatusOf(outbox.getSnapshot(), entry.matchId).explanation);
    }
    outbox.drop([refused.id]);
  } else if (last && isRepeat(entry, last)) {
    return last.id;
  }
  const isFirst = earlier.every((other) => other === refused);
  const playerEntries = newPlayers
    .filter(({ id }) => !earlier.some((other) => other.id === id))
    .map((player) => newPlayerEntry(match, player));
  outbox.add([...playerEntries, isFirst ? asFirstOfItsMatch(entry, match) : entry]);
  return entry.id;
}

// If only the reply was lost, the second try learns that the server has the command.
async function sendTwice(outbox, matchId) {
  await outbox.sendWaiting(matchId);
  await outbox.sendWaiting(matchId);
}

/**
 * Sends a desk's command through the outbox, and waits a while for the answer: the desk has only
 * the public match, so the server alone can check it. Resolves to `{ isSent }`, which is false while
 * it waits on the phone. A command that is refused meanwhile is thrown back to its form.
 */
export async function sendDeskCommand(outbox, match, input) {
  const entryId = enqueue(outbox, match, newDeskEntry(match, input), newPlayersIn(input));
  // Past the deadline the entry simply goes on waiting.
  await withDeadline(sendTwice(outbox, match.id), MAX_WAIT_FOR_ANSWER).catch(() => {});

  const unsent = outbox.getSnapshot().entries.find(({ id }) => id === entryId);
  if (unsent?.refusal) {
    outbox.drop([entryId]);
    throw notPossibleNow(unsent.refusal);
  }
  if (outbox.wasProposed(entryId)) {
    throw notPossibleNow("Nel frattempo la partita è cambiata: il risultato è ora una proposta.");
  }
  return { isSent: !unsent };
}
