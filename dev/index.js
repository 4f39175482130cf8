import '@expo/metro-runtime';
import './preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { App } from '../src/App.js';
import { createFileSharing } from '../src/services/createFileSharing.js';
import { createNetworkService } from '../src/services/createNetworkService.js';
import { createServices } from '../src/services/createServices.js';

import { connectToEmulators } from './connectToEmulators.js';
import { createBrowserFileSharing } from './createBrowserFileSharing.js';
import { createTournamentAdapters } from './createTournamentAdapters.js';

const isBrowser = Platform.OS === 'web';

const services = createServices({
  // The emulators run on the machine that serves this bundle.
  firebase: connectToEmulators({
    host: isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0],
    persistence: isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  }),
  storage: AsyncStorage,
  network: createNetworkService(),
  fileSharing: isBrowser ? createBrowserFileSharing() : createFileSharing(),
  ...createTournamentAdapters(),
});

registerRootComponent(() => <App services={services} />);
