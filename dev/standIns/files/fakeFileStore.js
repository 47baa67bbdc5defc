import { MINUTE } from "../../../functions/domain/time.js";
import { LOOPBACK } from "../../emulators/suites.js";
import { httpBytes } from "../../httpBytes.js";
import { signatureOf } from "./signature.js";

function partsPathOf(...segments) {
  return ["parts", ...segments].map(encodeURIComponent).join("/");
}

/** The file store on the stand-in at `url`, with the methods of functions/services/s3FileStore.js. */
export function createFakeFileStore(url) {
  const urlForApp = url.replace(LOOPBACK, process.env.STAND_INS_PUBLIC_HOST ?? LOOPBACK);

  function signedPath(method, file, { issuedAt = Date.now(), lifetime = MINUTE, size, ...others }) {
    const expiresAt = issuedAt + lifetime;
    const signature = signatureOf({ method, file, expiresAt, size });
    return `/${file}?${new URLSearchParams({ expiresAt, signature, ...others })}`;
  }

  async function send(method, file, { bytes, headers, ...terms } = {}) {
    const address = url + signedPath(method, file, { size: bytes?.length, ...terms });
    const { status, ...reply } = await httpBytes(address, { method, headers, bytes });
    if (status >= 300) throw Object.assign(new Error(`${method} ${file}: ${status}`), { status });
    return reply;
  }

  async function read(key, { start, length }) {
    const headers = { range: `bytes=${start}-${start + length - 1}` };
    const { body } = await send("GET", `private/${key}`, { headers });
    return body;
  }

  function writePart({ key, partsId }, { number }, bytes) {
    return send("PUT", partsPathOf(key, partsId, number), { bytes });
  }

  return {
    signUpload: async (key, terms) => urlForApp + signedPath("PUT", `private/${key}`, terms),
    signDownload: async (key, terms) => urlForApp + signedPath("GET", `private/${key}`, terms),
    write: (key, bytes) => send("PUT", `private/${key}`, { bytes }),
    read,

    async sizeOf(key) {
      try {
        const { headers } = await send("HEAD", `private/${key}`);
        return Number(headers["content-length"]);
      } catch (error) {
        if (error.status === 404) return null;
        throw error;
      }
    },

    async startParts(key) {
      const { body } = await send("POST", partsPathOf(key));
      return String(body);
    },

    async signPart({ key, partsId }, { number, length }, validity) {
      const terms = { size: length, ...validity };
      return urlForApp + signedPath("PUT", partsPathOf(key, partsId, number), terms);
    },

    writePart,
    copyPart: async (target, part, fromKey) => writePart(target, part, await read(fromKey, part)),

    async listParts({ key, partsId }) {
      try {
        const { body } = await send("GET", partsPathOf(key, partsId));
        return JSON.parse(body);
      } catch (error) {
        if (error.status === 404) return null;
        throw error;
      }
    },

    joinParts: ({ key, partsId }) => send("POST", partsPathOf(key, partsId)),
    abandonParts: (key) => send("DELETE", partsPathOf(key)),

    async remove(key) {
      await send("DELETE", `private/${key}`);
    },

    async publish(name, bytes) {
      await send("PUT", `public/${name}`, { bytes });
      return `${urlForApp}/public/${name}`;
    },

    async unpublish(name) {
      await send("DELETE", `public/${name}`);
    },
  };
}
