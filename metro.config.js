const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** @hookform/resolvers requires react-hook-form, whose ES module would be a second copy. */
function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport && moduleName !== 'react-hook-form';
  return context.resolveRequest(
    { ...context, isESMImport },
    moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Cargo's build output would exhaust the file watcher.
    blockList: [/[/\\]server[/\\]target[/\\]/],
    resolveRequest,
  },
});
