import { fullNameOf } from "../players/player.js";
import { nameKey, wordsOf } from "../search.js";

const DOUBTS = {
  manyPlayers: "In rosa più di un giocatore ha questo nome.",
  noPlayer: "In rosa nessun giocatore ha questo nome.",
};

const MAX_CHOICES = 8;

/** The words of "SURNAME NAME" that follow a player's surname, or null if it has another. */
function givenNamesIn(name, { lastName }) {
  const words = wordsOf(name);
  const end = words.findIndex((word, at) => words.slice(0, at + 1).join("") === nameKey(lastName));
  return end === -1 ? null : words.slice(end + 1);
}

// Either the notice or the roster may lack a second name, or have only an initial.
function isCalled(player, name) {
  const printed = givenNamesIn(name, player);
  if (!printed) return nameKey(name) === nameKey(fullNameOf(player));

  const own = wordsOf(player.firstName ?? "");
  const fits = (word, at) =>
    at >= own.length || [own[at], own[at][0]].includes(word) || own[at] === word[0];
  return printed.join("") === own.join("") || printed.every(fits);
}

function playersCalled({ name, role }, roster) {
  if (role !== "player" || roster.length === 0) return { players: [null], doubt: null };

  const called = roster.filter((player) => isCalled(player, name));
  if (called.length > 0)
    return { players: called, doubt: called.length > 1 ? DOUBTS.manyPlayers : null };

  const sameSurname = roster.filter((player) => givenNamesIn(name, player));
  return { players: [...sameSurname, null], doubt: DOUBTS.noPlayer };
}

/**
 * Looks for a reading's person in the `rosters`, a Map by team id. Gives its `doubt` and its `choices`:
 * each candidate with a `player`, who is null where the sanction would be saved by name.
 */
export function placeSanction({ sanction, candidates, doubt }, rosters) {
  const found = candidates.map(({ team }) => playersCalled(sanction, rosters.get(team.id) ?? []));
  const choices = candidates.flatMap((candidate, at) =>
    found[at].players.map((player) => ({ ...candidate, player })),
  );
  return { choices: choices.slice(0, MAX_CHOICES), doubt: doubt ?? found[0].doubt };
}
