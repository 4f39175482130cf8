import appConfig from '../app.config.js';

// Expo Go and the browser preview need no native configuration.
const { name, slug, scheme, version, orientation, userInterfaceStyle, backgroundColor } = appConfig;

export default {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
};
