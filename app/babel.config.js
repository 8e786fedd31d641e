module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // The plugin fails on react-intl's own source.
      exclude: fileName => fileName?.includes('node_modules'),
      plugins: [['formatjs', {idInterpolationPattern: '[sha512:contenthash:base64:6]', ast: true}]],
    },
  ],
};
