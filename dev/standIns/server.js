import cors from "cors";
import express from "express";
import { createFilesRouter } from "./files/router.js";
import { createPushRouter } from "./push/router.js";
import { createStoreRouter } from "./store/router.js";

// The app and each function run in processes of their own. They meet here, as they would meet at
// the real store, push service and file server.
const [host, port] = process.argv.slice(2);

const server = express()
  .use(cors())
  .use("/files", createFilesRouter())
  .use("/push", createPushRouter())
  .use("/store", createStoreRouter())
  .listen(Number(port), host, () => console.log("Stand-ins ready"));

// A client that was busy would not notice an idle connection close, and would fail on it.
server.keepAliveTimeout = 0;
