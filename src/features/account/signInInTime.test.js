import { initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from "firebase/auth";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { SECOND } from "../../../functions/domain/time.js";
import { signInInTime } from "./signInInTime.js";

// One reply serves both the sign-in and the look-up that follows it.
const REPLY = { idToken: "a", refreshToken: "b", expiresIn: "3600", users: [{ localId: "lia" }] };

let server, auth;

beforeEach(async () => {
  server = createServer((request, response) => response.end(JSON.stringify(REPLY)));
  await once(server.listen(0, "127.0.0.1"), "listening");
  auth = initializeAuth(initializeApp({ apiKey: "key" }, randomUUID()));
  connectAuthEmulator(auth, `http://127.0.0.1:${server.address().port}`, { disableWarnings: true });
});

afterEach(() => server.close().closeAllConnections());

const signIn = () => signInWithEmailAndPassword(auth, "lia@tribunetta.test", "password");

/** Its time runs out before the server has had a turn to answer. */
async function aSignInThatWasGivenUp() {
  jest.useFakeTimers();
  const signingIn = signIn();
  const waiting = signInInTime(auth, signingIn);
  jest.advanceTimersByTime(25 * SECOND);
  jest.useRealTimers();
  await expect(waiting).rejects.toThrow("non risponde");
  return { signingIn };
}

test("a reply that comes after «non risponde» signs nobody in", async () => {
  const { signingIn } = await aSignInThatWasGivenUp();

  await expect(signingIn).rejects.toMatchObject({ code: "auth/login-blocked" });
  expect(auth.currentUser).toBeNull();
});

test("a second try works while the first is still unanswered", async () => {
  await aSignInThatWasGivenUp();

  await signInInTime(auth, signIn());

  expect(auth.currentUser.uid).toBe("lia");
});
