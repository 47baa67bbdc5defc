// A Jest transformer that hands a module over to Node, through the `require` of environment.cjs.
// Jest would load it afresh for each test file, and V8 would have to optimise it again each time.
module.exports = {
  process: () => ({ code: "module.exports = global.requireOnceInWorker(__filename);" }),
};
