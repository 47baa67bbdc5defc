import { adminContextOf } from "../../dev/emulators/adminContext.js";
import { createRemoteEditor, createRemoteReader } from "../../dev/emulators/remoteUsers.js";
import { TEST_SUITE } from "../../dev/emulators/suites.js";
import { subscribe } from "./database.js";

const context = adminContextOf(TEST_SUITE);

// The Functions emulator starts a process for each call that finds the others busy.
function callingInTurn(user) {
  let previous = Promise.resolve();
  function call(name, input) {
    const reply = previous.then(() => user.call(name, input));
    previous = Promise.allSettled([reply]);
    return reply;
  }
  return { ...user, call };
}

/**
 * The project that the phones of the acceptance tests talk to, through the Functions emulator.
 * Test files share it, so each one makes its own users and gives its clubs names of their own.
 */
export const backend = {
  suite: TEST_SUITE,
  context,
  db: context.db,
  read: async (path) => (await context.db.doc(path).get()).data(),
  aReader: (displayName) =>
    createRemoteReader(TEST_SUITE, context, displayName).then(callingInTurn),
  anEditor: (displayName) =>
    createRemoteEditor(TEST_SUITE, context, displayName).then(callingInTurn),
  async aSubscriber() {
    const reader = await backend.aReader();
    await subscribe(context, reader.id);
    return reader;
  },
};

/** A word that no other test uses, such as "Kxbtqrmd", to put in a name. */
export function aUniqueWord() {
  const letters = Array.from(crypto.getRandomValues(new Uint8Array(8)), (byte) =>
    String.fromCharCode(97 + (byte % 26)),
  );
  return letters[0].toUpperCase() + letters.slice(1).join("");
}
