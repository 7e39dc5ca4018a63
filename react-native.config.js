module.exports = {
  dependencies: {
    // Its ML Kit pod cannot be built for a simulator on Apple silicon. iOS uses the system's scanner.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
