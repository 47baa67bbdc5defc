const { availableParallelism } = require("node:os");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "..")];
// By default Metro leaves a core free, which on two cores is half of them.
config.maxWorkers = availableParallelism();

module.exports = config;
