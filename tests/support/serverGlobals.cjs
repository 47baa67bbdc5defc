const { TEST_SUITE } = require("../../dev/emulators/suites.js");
const { startFirestoreMeter } = require("../../dev/meter/firestoreMeter.js");

module.exports = async () => {
  global.firestoreMeter = await startFirestoreMeter(TEST_SUITE);
};
