import { readAppleSigned } from "../../functions/services/stores/appleSignature.js";
import {
  anAppleSigner,
  IS_APP_STORE_INTERMEDIATE,
  IS_AUTHORITY,
  IS_DEVELOPER,
} from "../support/appleCertificates.js";

const PAYLOAD = { productId: "monthly" };
const outsider = anAppleSigner();

async function readSignedBy(signer, payload = PAYLOAD) {
  return readAppleSigned(await signer.sign(payload), signer.rootFingerprint);
}

test("what the App Store signed is read", async () => {
  expect(await readSignedBy(anAppleSigner())).toMatchObject({ productId: "monthly" });
});

test("a signature outlives its certificate", async () => {
  const signer = anAppleSigner({ signer: { lastYear: 2022 } });
  const payload = { signedDate: Date.UTC(2021, 5) };

  expect(await readSignedBy(signer, payload)).toEqual(payload);
});

test.each([
  ["a developer's certificate", { signer: { extensions: [IS_DEVELOPER] } }],
  ["a certificate that had expired", { signer: { lastYear: 2022 } }],
  [
    "a certificate that the intermediate did not issue",
    { signer: { issuer: outsider.intermediate } },
  ],
  ["an intermediate that the root did not issue", { intermediate: { issuer: outsider.root } }],
  ["an intermediate of another service", { intermediate: { extensions: [IS_AUTHORITY] } }],
  [
    "an intermediate that is no authority",
    { intermediate: { extensions: [IS_APP_STORE_INTERMEDIATE] } },
  ],
])("a signature under %s is not believed", async (name, changes) => {
  expect(await readSignedBy(anAppleSigner(changes))).toBeNull();
});

test("a signature under another root is not believed", async () => {
  const signed = await outsider.sign(PAYLOAD);

  expect(await readAppleSigned(signed, anAppleSigner().rootFingerprint)).toBeNull();
});

test("a payload that was changed after signing is not believed", async () => {
  const signer = anAppleSigner();
  const [header, , signature] = (await signer.sign(PAYLOAD)).split(".");
  const [, otherPayload] = (await signer.sign({ productId: "yearly" })).split(".");
  const changed = [header, otherPayload, signature].join(".");

  expect(await readAppleSigned(changed, signer.rootFingerprint)).toBeNull();
});

test.each([undefined, "", "a.b.c", 7, {}])("%p is no signature", async (signed) => {
  expect(await readAppleSigned(signed, outsider.rootFingerprint)).toBeNull();
});
