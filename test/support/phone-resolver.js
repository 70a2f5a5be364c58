const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Firestore needs its Node build under Jest. Auth gets its React Native build, as on a phone,
// because only that one keeps a session in AsyncStorage.
module.exports = (request, options) =>
  resolveWithWorklets(
    request,
    request === '@firebase/auth'
      ? { ...options, conditions: ['react-native', 'require'] }
      : options,
  );
