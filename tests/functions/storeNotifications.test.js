import fc from "fast-check";
import { anAppStore } from "../support/appStore.js";
import { aGooglePlay } from "../support/googlePlay.js";
import { deliver } from "../support/loopbackApi.js";
import { aServer } from "../support/server.js";

const encoded = fc.json().map((text) => Buffer.from(text).toString("base64url"));
const tokenLike = fc.tuple(encoded, encoded, encoded).map((parts) => parts.join("."));
const oddValue = fc.oneof(fc.jsonValue(), tokenLike);
const oddRequest = fc.record({
  headers: fc.record({
    authorization: fc.oneof(
      fc.string(),
      tokenLike.map((token) => `Bearer ${token}`),
    ),
  }),
  body: fc.oneof(
    fc.dictionary(fc.string(), oddValue),
    fc.record({ signedPayload: oddValue, message: oddValue }),
  ),
});

test.each(["apple", "google"])(
  "a malformed notification of %s is refused, and nothing is stored",
  async (store) => {
    const stores = { apple: (await anAppStore()).adapter, google: (await aGooglePlay()).adapter };
    const { context } = aServer({ stores });

    const property = fc.asyncProperty(oddRequest, async (request) => {
      expect(await deliver(context, store, request)).toBe(401);
    });

    await fc.assert(property, { seed: 1921 });
    expect(global.firestoreMeter.totals.writes).toBe(0);
  },
);
