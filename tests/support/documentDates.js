// A channel's reply is a run of chunks: the length of some JSON on a line, and then that JSON.
function rewriteChunks(text, reviver) {
  const chunks = text.split(/(?<=^|\]\s*)\d+\n/).filter(Boolean);
  return chunks
    .map((chunk) => JSON.stringify(JSON.parse(chunk, reviver)))
    .map((chunk) => `${chunk.length}\n${chunk}`)
    .join("");
}

/**
 * Unlike Firestore, the emulator can say that a document is missing at an instant after the date
 * that it then gives the document. The SDK would ignore that document for good, as outdated. The
 * function returned rewrites one phone's replies, so that a document's newest version is dated after
 * all that the phone has heard so far. It does so each time, since a reply may be cut off.
 */
export function createDateCorrector() {
  const newestVersions = new Map();
  let lastReadTime = "";
  let countSinceSnapshot = 0;

  // The emulator leaves out the zeros at the end of a fraction of a second.
  function inNanoseconds(time) {
    const [seconds, fraction = ""] = time.replace("Z", "").split(".");
    return `${seconds}.${fraction.padEnd(9, "0")}Z`;
  }

  function corrected(document) {
    const version = inNanoseconds(document.updateTime);
    if (version < (newestVersions.get(document.name) ?? "")) return document;

    newestVersions.set(document.name, version);
    if (version > lastReadTime) return document;

    countSinceSnapshot += 1;
    const nanoseconds = String(Math.min(countSinceSnapshot, 999)).padStart(3, "0");
    return { ...document, updateTime: lastReadTime.replace(/000Z$/, `${nanoseconds}Z`) };
  }

  function reviver(key, value) {
    const isSnapshot = key === "targetChange" && !value.targetIds && value.readTime;
    if (isSnapshot) {
      lastReadTime = [lastReadTime, inNanoseconds(value.readTime)].sort().at(-1);
      countSinceSnapshot = 0;
    }
    return key === "documentChange" ? { ...value, document: corrected(value.document) } : value;
  }

  return (body) => Buffer.from(rewriteChunks(body.toString(), reviver));
}
