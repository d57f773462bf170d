const { withXcodeProject } = require('expo/config-plugins');

const SOURCE_MAP_PATH = '$(DERIVED_FILE_DIR)/main.jsbundle.map';

/** Without a source map to write, Hermes keeps its debug tables in the shipped bytecode. */
module.exports = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const { modResults: project, modRequest } = projectConfig;
    project.updateBuildProperty(
      'SOURCEMAP_FILE',
      `"${SOURCE_MAP_PATH}"`,
      'Release',
      modRequest.projectName,
    );
    return projectConfig;
  });
