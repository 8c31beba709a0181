// Jest takes one resolver, and React Native and worklets each bring their own.
const forReactNative = require('@react-native/jest-preset/jest/resolver');
const forWorklets = require('react-native-worklets/jest/resolver');

module.exports = (request, options) =>
  forWorklets(request, {
    ...options,
    defaultResolver: (path, given) => forReactNative(path, { ...given, defaultResolver: options.defaultResolver }),
  });
