const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  platforms: ['web'],
  web: { output: 'single', favicon: require.resolve('../assets/splash.png') },
};
