const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const path = require('node:path');
const { register } = require('tsx/cjs/api');

const typeScriptLoader = register({ namespace: 'server' });
const ROOT_MODULE_PATH = path.join(__dirname, '../../index.ts');

/** Adds `requireInNode(pathFromRoot)`, because the server does not load inside React Native's sandbox. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.requireInNode = (modulePath) => typeScriptLoader.require(modulePath, ROOT_MODULE_PATH);
  }
};
