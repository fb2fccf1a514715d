const { name, slug, version, scheme, userInterfaceStyle, experiments } =
  require('../app.json').expo;

// Plugins and asset paths resolve against the project root, so they are not inherited.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
};
