const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** A dev entry point imports the app from the repository root, so Metro must watch that directory. */
function createMetroConfig(projectDirectory) {
  return { ...getDefaultConfig(projectDirectory), watchFolders: [path.join(__dirname, '..')] };
}

module.exports = { createMetroConfig };
