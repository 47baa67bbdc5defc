import { adminContextOf } from "../../dev/emulators/adminContext.js";
import { createRemoteEditor, createRemoteReader } from "../../dev/emulators/remoteUsers.js";
import { TEST_SUITE } from "../../dev/emulators/suites.js";
import { subscribe } from "./database.js";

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

export function backendOf(suite, context) {
  const aReader = (name) => createRemoteReader(suite, context, name).then(callingInTurn);
  return {
    suite,
    context,
    db: context.db,
    read: async (path) => (await context.db.doc(path).get()).data(),
    aReader,
    anEditor: (name) => createRemoteEditor(suite, context, name).then(callingInTurn),
    async aSubscriber() {
      const reader = await aReader();
      await subscribe(context, reader.id);
      return reader;
    },
  };
}

/**
 * The project that the phones of the acceptance tests talk to, through the Functions emulator.
 * Test files share it, so each one makes its own users and gives its clubs names of their own.
 */
export const backend = backendOf(TEST_SUITE, adminContextOf(TEST_SUITE));

/** A word that no other test uses, such as "Kxbtqrmd", to put in a name. */
export function aUniqueWord() {
  const letters = Array.from(crypto.getRandomValues(new Uint8Array(8)), (byte) =>
    String.fromCharCode(97 + (byte % 26)),
  );
  return letters[0].toUpperCase() + letters.slice(1).join("");
}
