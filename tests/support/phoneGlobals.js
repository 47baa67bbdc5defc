import NodeHttpRequest from "xhr2";

// Firebase reaches the emulators through XMLHttpRequest, as it does on a phone.
global.XMLHttpRequest = class extends NodeHttpRequest {
  send(body) {
    super.send(body || undefined);
  }
};
