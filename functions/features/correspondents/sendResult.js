import { SIDES, teamIdOn } from "../../domain/match/sides.js";
import { playerIdsIn } from "../../domain/players/aliases.js";
import {
  addsNothingTo,
  areUndisputed,
  clubResultSchema,
  requirePossibleClubResult,
  speakForBothClubs,
  takesAgreedResult,
} from "../../domain/proposals/clubResults.js";
import { notAllowed, notPossibleNow } from "../../domain/refusal.js";
import { readerIdsOf } from "../../domain/proposals/proposal.js";
import { parseInput } from "../../domain/schema.js";
import { dayOf } from "../../domain/time.js";
import { derivedId } from "../../lib/derivedId.js";
import { dataOf, readAll } from "../../lib/documents.js";
import { entityRef, readEntity } from "../../lib/entities.js";
import { requireExistingUser, roleRef } from "../../lib/guards.js";
import { changeMatch } from "../../storage/changeMatch.js";
import { proposalRef } from "../../storage/proposals.js";
import { readPeople } from "../../storage/readMatches.js";
import { pendingProposalsOf, storeAsPublished, withClubResults } from "./publish.js";

const MAX_SENDS_A_MATCH = 20;

/** For each user, the sides of a match whose club they are a correspondent of now. */
async function readSidesOf({ db, reader }, userIds, match) {
  const [home, away, ...records] = await readAll(reader, [
    ...SIDES.map((side) => entityRef(db, "team", teamIdOn(match, side))),
    ...userIds.map((userId) => roleRef(db, userId)),
  ]);
  const teams = { home, away };
  return records.map((record) =>
    SIDES.filter((side) => record?.clubIds?.includes(teams[side]?.clubId)),
  );
}

/**
 * A correspondent must not learn whom an alias stands for. So an id that is no player's names
 * nobody, and a new player gets an id that cannot be an alias.
 */
async function withSafeIds(source, senderId, { command, newPlayers }, earlier) {
  const players = await readPeople(source, playerIdsIn(command));
  const unknownIds = playerIdsIn(command).filter((id) => !players[id]);
  const added = newPlayers.filter(({ id }) => unknownIds.includes(id));
  const isKnown = (id) => id in players || added.some((player) => player.id === id);
  const scorersOn = (side) =>
    (command.scorers?.[side] ?? []).filter(({ playerId }) => isKnown(playerId));

  const isFresh = ({ id }) => !earlier?.newPlayers.some((player) => player.id === id);
  const safeIds = new Map(added.filter(isFresh).map(({ id }) => [id, derivedId(senderId, id)]));
  const safeIdOf = (id) => safeIds.get(id) ?? id;
  const [home, away] = SIDES.map((side) =>
    scorersOn(side).map(({ type, playerId }) => ({ type, playerId: safeIdOf(playerId) })),
  );
  return {
    commands: [{ ...command, at: null, seenResult: null, scorers: { home, away } }],
    newPlayers: added.map(({ id, fields }) => ({
      id: safeIdOf(id),
      fields: { ...fields, strengths: [] },
    })),
  };
}

/** The proposals that make an agreement with this one, itself included; or null. */
async function readAgreement(source, match, proposal) {
  const competition = await readEntity(source, "competition", match.competitionId);
  if (!takesAgreedResult(match, competition)) return null;

  // Read in the transaction, so that two results sent at the same moment still meet.
  const { docs } = await source.reader.get(pendingProposalsOf(source.db, match.id));
  const pending = [...docs.map(dataOf).filter(({ id }) => id !== proposal.id), proposal];
  if (!areUndisputed(pending, match)) return null;

  const senderIds = pending.map(({ senderId }) => senderId);
  return speakForBothClubs(await readSidesOf(source, senderIds, match)) ? pending : null;
}

/** Stores a new proposal. Gives the match, which changes only if that completes an agreement. */
async function receive(source, state, proposal) {
  const { db, reader: transaction } = source;
  if (addsNothingTo(state, proposal)) {
    storeAsPublished(source, [{ ...proposal, newPlayers: [] }], null);
    return state;
  }
  const agreement = await readAgreement(source, state.match, proposal);
  const published = agreement && (await withClubResults(source, state, agreement));
  if (published) storeAsPublished(source, agreement, null);
  else transaction.set(proposalRef(db, proposal.id), proposal);
  return published ?? state;
}

/** A correspondent has one proposal for a match, so a correction takes the place of their last. */
export async function sendResult(context, request) {
  const { db, now } = context;
  const senderId = await requireExistingUser(context, request);
  const input = parseInput(clubResultSchema, request.data);
  const { matchId, teamIds, command } = input;
  const reference = proposalRef(db, derivedId(senderId, matchId, "club"));

  async function change(state, { transaction, snapshots: [role, earlier] }) {
    const source = { db, now, reader: transaction };
    const [sides] = await readSidesOf(source, [senderId], state.match);
    if (sides.length === 0)
      throw notAllowed("Non sei corrispondente di nessuna delle due società.");

    const sentIds = earlier.get("club.sentIds") ?? [];
    if (sentIds.includes(command.id)) return state;
    if (sentIds.length >= MAX_SENDS_A_MATCH) {
      throw notPossibleNow("Hai già corretto troppe volte questo risultato: avvisa la redazione.");
    }
    requirePossibleClubResult(state.match, input, dayOf(now()));

    const senderName = role.get("displayName");
    return receive(source, state, {
      id: reference.id,
      matchId,
      kind: "club",
      club: { senderName, sides, teamIds, sentIds: [...sentIds, command.id] },
      ...(await withSafeIds(source, senderId, input, earlier.data())),
      senderId,
      readerIds: readerIdsOf(senderId, state.match),
      sentAt: now(),
      status: "pending",
      decidedBy: null,
      decidedAt: null,
    });
  }

  // The history names no editor for an agreed result: nobody entered it.
  const agreement = { ...context, callerId: null, cause: "agreement" };
  await changeMatch(agreement, matchId, change, [roleRef(db, senderId), reference]);
}
