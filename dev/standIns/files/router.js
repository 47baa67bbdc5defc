import { Router } from "express";
import { randomUUID } from "node:crypto";
import { createReadStream, createWriteStream, existsSync, mkdirSync } from "node:fs";
import { mkdir, readdir, rename, rm } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { signatureOf } from "./signature.js";

function isAllowed({ method, path: address, query, headers }) {
  const isRead = method === "GET" || method === "HEAD";
  if (isRead && address.startsWith("/public/")) return true;

  const expected = signatureOf({
    method,
    file: address.slice(1),
    expiresAt: query.expiresAt,
    size: method === "PUT" ? headers["content-length"] : undefined,
  });
  return query.signature === expected && Date.now() < Number(query.expiresAt);
}

function admit(request, response, next) {
  return isAllowed(request) ? next() : response.sendStatus(403);
}

async function partNumbersIn(partsFolder) {
  const names = await readdir(partsFolder);
  return names.map(Number).sort((first, second) => first - second);
}

async function* joinedPartsIn(partsFolder) {
  for (const number of await partNumbersIn(partsFolder)) {
    yield* createReadStream(path.join(partsFolder, String(number)));
  }
}

/**
 * A file server that, like S3, takes signed addresses, serves ranges, stores only what arrives whole,
 * and joins a file that was sent in parts.
 */
export function createFilesRouter(folder = path.resolve("files")) {
  mkdirSync(folder, { recursive: true });
  const pathOf = (...names) => path.join(folder, ...names.map(encodeURIComponent));
  const filePathOf = ({ bucket, key }) => pathOf(`${bucket}/${key.join("/")}`);
  const partsFolderOf = ({ key, partsId }) => pathOf(`parts/${key}`, `upload-${partsId}`);

  async function storeWhole(content, filePath) {
    const draftPath = pathOf(randomUUID());
    try {
      await pipeline(content, createWriteStream(draftPath));
      await rename(draftPath, filePath);
    } finally {
      await rm(draftPath, { force: true });
    }
  }

  function serve({ params, query }, response) {
    if (!existsSync(filePathOf(params))) return response.sendStatus(404);
    if (query.contentType) response.type(query.contentType);
    return response.sendFile(filePathOf(params), { dotfiles: "allow" });
  }

  async function store(request, response) {
    await storeWhole(request, filePathOf(request.params));
    response.sendStatus(200);
  }

  async function remove({ params }, response) {
    await rm(filePathOf(params), { force: true });
    response.sendStatus(204);
  }

  async function startParts({ params: { key } }, response) {
    const partsId = randomUUID();
    await mkdir(partsFolderOf({ key, partsId }), { recursive: true });
    response.send(partsId);
  }

  async function abandonParts({ params: { key } }, response) {
    await rm(pathOf(`parts/${key}`), { recursive: true, force: true });
    response.sendStatus(204);
  }

  function requireStarted({ params }, response, next) {
    return existsSync(partsFolderOf(params)) ? next() : response.sendStatus(404);
  }

  async function storePart(request, response) {
    const { params } = request;
    await storeWhole(request, path.join(partsFolderOf(params), String(Number(params.number))));
    response.sendStatus(200);
  }

  async function listParts({ params }, response) {
    response.json(await partNumbersIn(partsFolderOf(params)));
  }

  async function joinParts({ params }, response) {
    await storeWhole(joinedPartsIn(partsFolderOf(params)), pathOf(`private/${params.key}`));
    await rm(partsFolderOf(params), { recursive: true });
    response.sendStatus(200);
  }

  const router = Router().use(admit);
  router.route("/parts/:key").post(startParts).delete(abandonParts);
  router.route("/parts/:key/:partsId").all(requireStarted).get(listParts).post(joinParts);
  router.put("/parts/:key/:partsId/:number", requireStarted, storePart);
  router.route("/:bucket/*key").get(serve).put(store).delete(remove);
  return router;
}
