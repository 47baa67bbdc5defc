import express from "express";
import { Timestamp } from "firebase-admin/firestore";
import { once } from "node:events";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { LOOPBACK } from "../../dev/emulators/suites.js";
import { localCaller } from "../../dev/localCaller.js";
import { createFakeFileStore } from "../../dev/standIns/files/fakeFileStore.js";
import { createFilesRouter } from "../../dev/standIns/files/router.js";
import { migrate } from "../../scripts/migrate/migrate.js";
import { aServer } from "./server.js";

const fileServers = [];

afterAll(() => {
  for (const { listener, folder } of fileServers) {
    listener.close().closeAllConnections();
    rmSync(folder, { recursive: true });
  }
});

/** One of the JSON files in tests/formats, as in `readFormatFile(1, "users")`. */
export function readFormatFile(format, name, reviver) {
  const text = readFileSync(`${__dirname}/../formats/${format}/${name}.json`, "utf8");
  return JSON.parse(text, reviver);
}

// Every copy of the data has the same keys, so each needs a file server of its own.
async function startFileServer() {
  const folder = mkdtempSync(`${tmpdir()}/tribunetta-files-`);
  const listener = express().use(createFilesRouter(folder)).listen(0, LOOPBACK);
  fileServers.push({ listener, folder });
  await once(listener, "listening");
  return `http://${LOOPBACK}:${listener.address().port}`;
}

// The file server judges an address by the real clock, not by one that was set back.
function fileStoreAt(url) {
  const fileStore = createFakeFileStore(url);
  return {
    ...fileStore,
    signUpload: (key, terms) => fileStore.signUpload(key, { ...terms, issuedAt: Date.now() }),
    signPart: (target, part, terms) =>
      fileStore.signPart(target, part, { ...terms, issuedAt: Date.now() }),
    signDownload: (key, terms) => fileStore.signDownload(key, { ...terms, issuedAt: Date.now() }),
  };
}

async function storeFiles(fileStore, files) {
  for (const [path, base64] of Object.entries(files)) {
    const [, bucket, key] = path.match(/^(\w+)\/(.+)$/);
    const bytes = Buffer.from(base64, "base64");
    if (bucket === "public") await fileStore.publish(key, bytes);
    else await fileStore.write(key, bytes);
  }
}

function storeDocuments(db, documents) {
  const batch = db.batch();
  for (const [path, data] of Object.entries(documents)) batch.set(db.doc(path), data);
  return batch.commit();
}

function userFrom(context, { uid, email, customClaims }) {
  const firebase = { sign_in_provider: email ? "password" : "anonymous" };
  const token = { email, firebase, ...customClaims };
  return { id: uid, email, call: localCaller(context, { uid, token }) };
}

/**
 * `aServer()` holding the data in tests/formats, not yet migrated. Its clock is set back to when
 * that data was written, and `users` has each of its accounts by id.
 */
export async function aServerWithFormat(format) {
  const origin = readFormatFile(format, "origin");
  const accounts = readFormatFile(format, "users");
  const filesUrl = await startFileServer();
  const server = aServer({ fileStore: fileStoreAt(filesUrl) });
  const { context } = server;

  function revive(key, value) {
    if (typeof value === "string") return value.replace(origin.filesUrl, filesUrl);
    return value?.$timestamp ? Timestamp.fromDate(new Date(value.$timestamp)) : value;
  }

  await storeDocuments(server.uncheckedDb, readFormatFile(format, "documents", revive));
  await storeFiles(context.fileStore, readFormatFile(format, "files"));
  await context.auth.importUsers(accounts);
  server.letTimePass(Date.parse(origin.writtenAt) - Date.now());

  const users = accounts.map((account) => [account.uid, userFrom(context, account)]);
  return { ...server, users: Object.fromEntries(users) };
}

/** `aServerWithFormat(format)` after every migration that has come since. */
export async function aMigratedServer(format) {
  const server = await aServerWithFormat(format);
  await migrate({ db: server.uncheckedDb });
  return server;
}
