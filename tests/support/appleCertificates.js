import { SignJWT } from "jose";
import { generateKeyPairSync, sign, X509Certificate } from "node:crypto";

// Node reads certificates and cannot issue them, so this writes the little DER that one needs.

const hex = (text) => Buffer.from(text, "hex");

function encode(tag, ...parts) {
  const content = Buffer.concat(parts);
  const { length } = content;
  const digits = length > 0xff ? [length >> 8, length & 0xff] : [length];
  const lengthBytes = length < 0x80 ? digits : [0x80 + digits.length, ...digits];
  return Buffer.concat([Buffer.from([tag, ...lengthBytes]), content]);
}

const sequence = (...parts) => encode(0x30, ...parts);
const objectId = (text) => encode(0x06, hex(text));
const extension = (id, value) => sequence(objectId(id), encode(0x04, hex(value)));
const newYearOf = (year) => encode(0x18, Buffer.from(`${year}0101000000Z`));
const nameOf = ({ name }) =>
  sequence(encode(0x31, sequence(objectId("550403"), encode(0x0c, Buffer.from(name)))));

const VERSION_3 = hex("a003020102");
const SERIAL_NUMBER = hex("020101");
const ECDSA_WITH_SHA256 = sequence(objectId("2a8648ce3d040302"));

export const IS_AUTHORITY = extension("551d13", "30030101ff");
export const IS_APP_STORE_INTERMEDIATE = extension("2a864886f76364060201", "0500");
const IS_APP_STORE_SIGNER = extension("2a864886f76364060b01", "0500");
export const IS_DEVELOPER = extension("2a864886f76364060102", "0500");

function issue({ name, extensions, lastYear = 2100, issuer }) {
  const subject = { name, ...generateKeyPairSync("ec", { namedCurve: "P-256" }) };
  const authority = issuer ?? subject;
  const body = sequence(
    VERSION_3,
    SERIAL_NUMBER,
    ECDSA_WITH_SHA256,
    nameOf(authority),
    sequence(newYearOf(2020), newYearOf(lastYear)),
    nameOf(subject),
    subject.publicKey.export({ type: "spki", format: "der" }),
    encode(0xa3, sequence(...extensions)),
  );
  const signature = encode(0x03, hex("00"), sign("sha256", body, authority.privateKey));
  return { ...subject, certificate: sequence(body, ECDSA_WITH_SHA256, signature) };
}

/** Signs as the App Store does, under a root of its own. `changes` alters a certificate. */
export function anAppleSigner(changes = {}) {
  const root = issue({ name: "Root", extensions: [IS_AUTHORITY] });
  const intermediate = issue({
    name: "Intermediate",
    extensions: [IS_AUTHORITY, IS_APP_STORE_INTERMEDIATE],
    issuer: root,
    ...changes.intermediate,
  });
  const signer = issue({
    name: "Signer",
    extensions: [IS_APP_STORE_SIGNER],
    issuer: intermediate,
    ...changes.signer,
  });
  const x5c = [signer, intermediate, root].map(({ certificate }) => certificate.toString("base64"));

  return {
    root,
    intermediate,
    rootFingerprint: new X509Certificate(root.certificate).fingerprint256,
    sign: (payload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: "ES256", x5c })
        .sign(signer.privateKey),
  };
}
