// Lets Node run files that import as the app does. Nothing else is rewritten, so a function can
// still be sent to a page as text.
require('@babel/register')({
  configFile: false,
  plugins: ['@babel/plugin-transform-modules-commonjs'],
});
