const { expo } = require('../app.json');

/** Expo resolves relative paths against this directory instead of the repository root. */
function rebasePath(value) {
  return typeof value === 'string' ? value.replace(/^\.\//, '../') : value;
}

module.exports = {
  ...expo,
  platforms: ['ios', 'android', 'web'],
  plugins: expo.plugins.map(rebasePath),
  locales: Object.fromEntries(
    Object.entries(expo.locales).map(([language, path]) => [language, rebasePath(path)]),
  ),
};
