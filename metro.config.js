const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const path = require('node:path');

function matchDirectory(name) {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // The server's virtual environment alone has thousands of files to watch.
    blockList: ['server', 'screenshots'].map(matchDirectory),
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
