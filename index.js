import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { App } from './src/App.js';
import { createCalendarService } from './src/services/createCalendarService.js';
import { createFileSharing } from './src/services/createFileSharing.js';
import { createNetworkService } from './src/services/createNetworkService.js';
import { createPushService } from './src/services/createPushService.js';
import { createServices } from './src/services/createServices.js';
import { initializeFirebase } from './src/services/initializeFirebase.js';

const services = createServices({
  firebase: initializeFirebase({
    config: Constants.expoConfig.extra.firebase,
    persistence: getReactNativePersistence(AsyncStorage),
  }),
  storage: AsyncStorage,
  network: createNetworkService(),
  fileSharing: createFileSharing(),
  push: createPushService(),
  calendar: createCalendarService(),
});

registerRootComponent(() => <App services={services} />);
