const { TestEnvironment } = require("jest-environment-node");

/** Jest's Node environment, with a `require` whose modules outlast the test file. */
module.exports = class extends TestEnvironment {
  constructor(...parameters) {
    super(...parameters);
    this.global.requireOnceInWorker = require;
    // Firestore refuses a transaction unless its promise is an instance of the worker's own class.
    Object.setPrototypeOf(this.global.Promise.prototype, Promise.prototype);
  }
};
