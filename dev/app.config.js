const { name, slug, scheme, version, orientation, userInterfaceStyle } = require('../app.config');

// Native settings belong to the development build, which is made from the root configuration.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
