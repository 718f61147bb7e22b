// Each phone links only the Bluetooth library that it uses. The classic one would crash on iOS.
module.exports = {
  dependencies: {
    'react-native-bluetooth-classic': { platforms: { ios: null } },
    'react-native-ble-manager': { platforms: { android: null } },
  },
};
