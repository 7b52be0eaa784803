/** Fails the build when a new Expo template no longer has the text to replace. */
module.exports = function replaceInTemplate(text, pattern, replacement) {
  if (!pattern.test(text)) throw new Error(`The template has nothing that matches ${pattern}`);
  return text.replace(pattern, replacement);
};
