module.exports = {
  name: 'Quitus',
  slug: 'quitus',
  scheme: 'quitus',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: { apiUrl: process.env.QUITUS_API_URL },
};
