module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // The router requires these whole indexes, which would start every component at launch.
      test: (file) => /(react-native-web.dist|react-native-screens.lib.module).index\.js$/.test(file ?? ''),
      plugins: ['./scripts/babel-lazy-reexports.js'],
    },
  ],
};
