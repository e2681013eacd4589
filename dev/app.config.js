const { expo } = require('../app.json');

/** Expo resolves a local plugin against this directory instead of the repository root. */
function rebasePlugin(plugin) {
  return typeof plugin === 'string' ? plugin.replace(/^\.\//, '../') : plugin;
}

module.exports = {
  ...expo,
  platforms: ['ios', 'android', 'web'],
  plugins: expo.plugins.map(rebasePlugin),
};
