import { INBOX_SECONDS } from "../../domain/notices/limits.js";
import { accept } from "./accept.js";
import { acceptSanctions } from "./acceptSanctions.js";
import { read } from "./read.js";
import { listAcceptances, undo } from "./undo.js";

export const inbox = {
  actions: { read, accept, acceptSanctions, listAcceptances, undo },
  // A large PDF takes much of an instance's memory.
  options: { timeoutSeconds: INBOX_SECONDS, concurrency: 1, maxInstances: 5 },
};
