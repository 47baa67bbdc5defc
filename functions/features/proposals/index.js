import { accept, decline, preview } from "./decide.js";
import { send } from "./send.js";

export const proposals = { actions: { send, preview, accept, decline } };
