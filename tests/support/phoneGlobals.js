import { Agent } from "node:http";
import NodeHttpRequest from "xhr2";
import "./cheaperRendering.js";

// Node's default agent reuses connections that the Firestore emulator is closing. Firestore answers
// the resets with a pause of up to 15 seconds, so each request gets a connection of its own.
NodeHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

// Firebase reaches the emulators through XMLHttpRequest, as it does on a phone.
global.XMLHttpRequest = class extends NodeHttpRequest {
  send(body) {
    super.send(body || undefined);
  }
};
