import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { App } from './src/App.js';
import { createNetworkService } from './src/services/createNetworkService.js';
import { createServices } from './src/services/createServices.js';
import { initializeFirebase } from './src/services/initializeFirebase.js';

const services = createServices({
  firebase: initializeFirebase({
    config: Constants.expoConfig.extra.firebase,
    persistence: getReactNativePersistence(AsyncStorage),
  }),
  storage: AsyncStorage,
  network: createNetworkService(),
});

registerRootComponent(() => <App services={services} />);
