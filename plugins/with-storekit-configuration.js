const { withXcodeProject } = require('expo/config-plugins');

/** Relative to the generated `ios` directory. */
const CONFIGURATION_PATH = '../modules/sleep-home/SleepHome.storekit';

/**
 * Lists the StoreKit configuration in the project, where a scheme can select it. No scheme does by
 * default, because the entitlement server refuses the transactions that Xcode signs.
 */
module.exports = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const project = projectConfig.modResults;
    project.addFile(CONFIGURATION_PATH, project.getFirstProject().firstProject.mainGroup, {
      lastKnownFileType: 'text',
    });
    return projectConfig;
  });
