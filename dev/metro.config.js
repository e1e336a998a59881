const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const escapeRegExp = require("lodash/escapeRegExp");

const projectRoot = path.dirname(__dirname);
const outputDirectory = path.join(projectRoot, "output");

const config = getDefaultConfig(__dirname);
config.watchFolders = [projectRoot];
// Without this, each screenshot or test result that is written refreshes the app.
config.resolver.blockList.push(new RegExp(`^${escapeRegExp(outputDirectory)}`));
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

module.exports = config;
