import { appIdentity } from '../app.config.js';

// Expo Go and the browser preview need no native configuration.
export default {
  ...appIdentity,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
};
