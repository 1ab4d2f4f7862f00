module.exports = {
  name: 'Arriero',
  slug: 'arriero',
  scheme: 'arriero',
  version: require('../../package.json').version,
  platforms: ['ios', 'android'],
  extra: {
    apiUrl: process.env.API_URL,
    mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN || undefined,
  },
};
