const { withXcodeProject } = require("expo/config-plugins");

/**
 * Has an iOS release write its source map, as an Android one does unasked. Without it a crash's
 * JavaScript stack cannot be traced to our files, and Hermes ships its debug tables in the app.
 */
module.exports = function withSourceMaps(config) {
  return withXcodeProject(config, (fileConfig) => {
    const project = fileConfig.modResults;
    project.addBuildProperty("SOURCEMAP_FILE", '"$(SRCROOT)/main.jsbundle.map"', "Release");
    return fileConfig;
  });
};
