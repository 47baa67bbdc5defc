const { TEST_SUITE } = require("../../dev/emulators/suites.js");
const { startFirestoreMeter } = require("../../dev/meter/firestoreMeter.js");
const { faultsOfWrite } = require("./storedWrites.js");

module.exports = async () => {
  global.schemaFaults = new Set();
  global.firestoreMeter = await startFirestoreMeter(TEST_SUITE, (write) => {
    for (const fault of faultsOfWrite(write)) global.schemaFaults.add(fault);
  });
};
