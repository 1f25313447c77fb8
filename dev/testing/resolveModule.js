const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

// Metro compiles Gesture Handler from its source. In the precompiled build that `main` names, the
// worklets plugin misses the gesture callbacks, and every Swipeable logs an error.
function selectSourceEntry(packageJson, packageDirectory) {
  if (!packageDirectory.includes('react-native-gesture-handler')) return packageJson;
  return { ...packageJson, main: packageJson['react-native'] };
}

module.exports = (request, options) =>
  resolveWorkletsModule(request, { ...options, packageFilter: selectSourceEntry });
