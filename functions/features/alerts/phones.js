import { parseInput, z } from "../../domain/schema.js";

const TOKEN_MESSAGE = "Il codice di questo telefono non è valido.";

const inputSchema = z.object({
  token: z.string(TOKEN_MESSAGE).regex(/^(?!__)[\w:.-]{16,1000}$/, TOKEN_MESSAGE),
});

/** The token is the document's id, so it belongs to one account at a time. */
export function phoneRef(db, token) {
  return db.collection("pushTokens").doc(token);
}

/**
 * Stops a phone's alerts. It needs no login, since a phone that signed out with no signal has none
 * by the time it can ask. The proof is the token, which only that phone knows.
 */
export async function detachPhone({ db }, request) {
  const { token } = parseInput(inputSchema, request.data);
  await phoneRef(db, token).delete();
}
