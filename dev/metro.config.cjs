const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
// Metro watches only workspace packages by default, so edits here would not reload the app.
config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../test/fakes'));

module.exports = config;
