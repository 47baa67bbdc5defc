import { screen, waitFor } from "@testing-library/react-native";
import { DAY } from "../../functions/domain/time.js";
import { aUniqueWord, backend } from "./backend.js";
import { follow, kickoffIn } from "./follows.js";
import { aCurrentLeague } from "./league.js";
import { tap, type } from "./phone.js";

export const SEARCH_LABEL = "Squadra, giocatore o girone";

/** A team with a name of its own on the phones' backend. In two days it plays Borgo. */
export async function aClub(editor) {
  const name = aUniqueWord();
  const league = await aCurrentLeague(editor, {
    name: `Coppa ${name}`,
    teamNames: [name, "Borgo"],
  });
  let matchday = 0;

  function aMatchIn(milliseconds) {
    matchday += 1;
    return league.aMatch(name, "Borgo", { matchday, ...kickoffIn(milliseconds) });
  }

  await aMatchIn(2 * DAY);
  const nextMatchRow = { name: new RegExp(`^${name} – Borgo`) };
  return { name, id: league.teams[name], league, aMatchIn, nextMatchRow };
}

export async function aFollowerOf(club) {
  const reader = await backend.aReader();
  await follow(backend, reader, "team", club.id);
  return reader;
}

/** Types in the Follow Picker, and waits for its suggestions to give way. */
export async function search(text) {
  await type(SEARCH_LABEL, text);
  await screen.findByText("Tutto");
}

/** From an empty Home up to the screen that explains alerts. */
export async function followFirst(club) {
  await tap("Scegli chi seguire");
  await search(club.name);
  await tap(`Segui ${club.name}`);
}

export async function untilAttachedPhones(userId, count) {
  const phones = backend.db.collection("pushTokens").where("userId", "==", userId);
  await waitFor(async () => expect((await phones.get()).size).toBe(count));
}
