const { TestEnvironment } = require("jest-environment-node");

/** Jest's Node environment, with a `require` whose modules outlast the test file. */
module.exports = class extends TestEnvironment {
  constructor(...parameters) {
    super(...parameters);
    this.global.requireOnceInWorker = require;

    // A test file has built-in classes of its own, and Firestore's SDKs use instanceof: the server's
    // on a test's promises, and the app's on the server's arrays.
    Object.setPrototypeOf(this.global.Promise.prototype, Promise.prototype);
    Object.defineProperty(this.global.Array, Symbol.hasInstance, { value: Array.isArray });
  }
};
