const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const getDefaultTransformOptions = config.transformer.getTransformOptions;

// A module runs at its first use instead of at start-up, so the PDF library costs nothing until a page is printed.
config.transformer.getTransformOptions = async (...parameters) => {
  const options = await getDefaultTransformOptions(...parameters);
  return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

module.exports = config;
