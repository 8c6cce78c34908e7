module.exports = {
  dependencies: {
    // Android uses BackgroundFetchJob.kt. On this React Native, version 4.4 of this package cannot
    // start its task once the app is closed.
    'react-native-background-fetch': {platforms: {android: null}},
    // iOS scans barcodes with AVFoundation. This package's ML Kit pod breaks simulator builds.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
