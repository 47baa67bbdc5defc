import { Router } from "express";
import { randomUUID } from "node:crypto";
import { createReadStream, createWriteStream, existsSync, mkdirSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { signatureOf } from "./signature.js";

function isAllowed({ method, params, query, headers }) {
  const isRead = method === "GET" || method === "HEAD";
  if (isRead && params.bucket === "public") return true;

  const expected = signatureOf({
    method,
    file: `${params.bucket}/${params.key.join("/")}`,
    expiresAt: query.expiresAt,
    size: method === "PUT" ? headers["content-length"] : undefined,
    source: query.source,
  });
  return query.signature === expected && Date.now() < Number(query.expiresAt);
}

/** A file server that, like S3, takes signed addresses, serves ranges and stores only whole files. */
export function createFilesRouter(folder = path.resolve("files")) {
  mkdirSync(folder, { recursive: true });
  const pathOf = (bucket, key) => path.join(folder, encodeURIComponent(`${bucket}/${key}`));

  function admit(request, response, next) {
    if (!isAllowed(request)) return response.sendStatus(403);
    response.locals.filePath = pathOf(request.params.bucket, request.params.key.join("/"));
    return next();
  }

  function serve(request, response) {
    const { filePath } = response.locals;
    if (!existsSync(filePath)) return response.sendStatus(404);
    if (request.query.contentType) response.type(request.query.contentType);
    return response.sendFile(filePath, { dotfiles: "allow" });
  }

  async function store(request, response) {
    const { filePath } = response.locals;
    const { source } = request.query;
    const content = source ? createReadStream(pathOf(request.params.bucket, source)) : request;
    const partPath = path.join(folder, randomUUID());
    try {
      await pipeline(content, createWriteStream(partPath));
      await rename(partPath, filePath);
    } finally {
      await rm(partPath, { force: true });
    }
    response.sendStatus(200);
  }

  async function remove(request, response) {
    await rm(response.locals.filePath, { force: true });
    response.sendStatus(204);
  }

  const router = Router();
  router.route("/:bucket/*key").all(admit).get(serve).put(store).delete(remove);
  return router;
}
