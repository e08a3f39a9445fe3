const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const { getTransformOptions } = require('../metro.config').transformer;

/**
 * A dev entry point imports the app from the repository root, so Metro must watch that directory. It shares the
 * release's transform options, so that modules load in the same order.
 */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  return {
    ...config,
    transformer: { ...config.transformer, getTransformOptions },
    watchFolders: [path.join(__dirname, '..')],
  };
}

module.exports = { createMetroConfig };
