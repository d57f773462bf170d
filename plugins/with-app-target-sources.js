const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { IOSConfig, withPlugins } = require('expo/config-plugins');

const SOURCE_DIRECTORY = path.join(__dirname, '../modules/sleep-home/app-target');

/** Copies into the app target the Swift that imports the pod but cannot be part of it. */
module.exports = (config) =>
  withPlugins(
    config,
    readdirSync(SOURCE_DIRECTORY)
      .filter((fileName) => fileName.endsWith('.swift'))
      .map((fileName) => [
        IOSConfig.XcodeProjectFile.withBuildSourceFile,
        {
          filePath: fileName,
          contents: readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
          overwrite: true,
        },
      ]),
  );
