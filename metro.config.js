const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readdirSync } = require('node:fs');
const path = require('node:path');

// An inline require defers loading, but looks its module up again at every use. These directories
// are not on the start-up path, and their hot loops call across files.
const EAGER_DIRECTORIES = ['algebra', 'calculator', 'expression/print', 'plot', 'solver'];

const eagerPaths = EAGER_DIRECTORIES.flatMap(name => {
  const directory = path.join(__dirname, 'src/api', name);
  return readdirSync(directory, { recursive: true })
    .filter(fileName => fileName !== 'index.ts')
    .map(fileName => path.join(directory, fileName));
});
const blockList = Object.fromEntries(eagerPaths.map(filePath => [filePath, true]));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({ transform: { inlineRequires: { blockList } } }),
  },
});
