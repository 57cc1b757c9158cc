const androidGoogleMapsApiKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY;

// Android draws its map with Google Maps, which needs the builder's own key. iOS uses Apple's.
module.exports = ({ config }) => ({
  ...config,
  plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
});
