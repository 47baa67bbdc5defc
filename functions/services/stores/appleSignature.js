import { X509Certificate } from "node:crypto";
import { compactVerify, decodeJwt, decodeProtectedHeader } from "jose";

// Apple's root also stands behind certificates that any developer can get. These extensions, given
// as their DER bytes, mark the App Store's own: 1.2.840.113635.100.6.11.1 and .100.6.2.1.
const SIGNER_MARK = Buffer.from("060a2a864886f76364060b01", "hex");
const INTERMEDIATE_MARK = Buffer.from("060a2a864886f76364060201", "hex");

function isIssuedBy(certificate, issuer) {
  return certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }, instant) {
  return Date.parse(validFrom) <= instant && instant <= Date.parse(validTo);
}

function isAppStoreChain(chain, { rootFingerprint, signedDate }) {
  const [signer, intermediate, root] = chain;
  return (
    chain.length === 3 &&
    root.fingerprint256 === rootFingerprint &&
    isIssuedBy(intermediate, root) &&
    intermediate.ca &&
    isIssuedBy(signer, intermediate) &&
    intermediate.raw.includes(INTERMEDIATE_MARK) &&
    signer.raw.includes(SIGNER_MARK) &&
    chain.every((certificate) => isValidAt(certificate, signedDate))
  );
}

/** The payload of a JWS that the App Store signed, or null for anything else. */
export async function readAppleSigned(signed, rootFingerprint) {
  try {
    const payload = decodeJwt(signed);
    const { x5c } = decodeProtectedHeader(signed);
    const chain = x5c.map((encoded) => new X509Certificate(Buffer.from(encoded, "base64")));
    if (!isAppStoreChain(chain, { rootFingerprint, signedDate: payload.signedDate })) return null;

    await compactVerify(signed, chain[0].publicKey, { algorithms: ["ES256"] });
    return payload;
  } catch {
    return null;
  }
}
