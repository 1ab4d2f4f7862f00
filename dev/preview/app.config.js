module.exports = {
  name: 'Arriero',
  slug: 'arriero',
  scheme: 'arriero',
  version: require('../../package.json').version,
  platforms: ['web'],
  web: { output: 'single' },
};
