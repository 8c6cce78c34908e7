module.exports = {
  dependencies: {
    // iOS scans barcodes with AVFoundation. This package's ML Kit pod breaks simulator builds.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
