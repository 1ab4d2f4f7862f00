module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Metro implements import(). Jest runs CommonJS and needs it turned into require().
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
