const BACKGROUND_COLOR = '#0A0F1E';
const APP_ID = 'app.baulkline';

const CALENDAR_PERMISSION_TEXTS = {
  en: 'Baulkline adds the tournaments you choose to your calendar, and updates them if they move or are withdrawn.',
  pl: 'Baulkline dodaje wybrane turnieje do Twojego kalendarza i aktualizuje je, gdy zmienią termin lub zostaną wycofane.',
};

function createLocale(language) {
  const text = CALENDAR_PERMISSION_TEXTS[language];
  return {
    ios: { NSCalendarsUsageDescription: text, NSCalendarsFullAccessUsageDescription: text },
  };
}

const FIREBASE_VARIABLES = {
  apiKey: 'FIREBASE_API_KEY',
  projectId: 'FIREBASE_PROJECT_ID',
  appId: 'FIREBASE_APP_ID',
};

function readFirebaseConfig() {
  const missingNames = Object.values(FIREBASE_VARIABLES).filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing Firebase configuration: ${missingNames.join(', ')}. See .env.example.`,
    );
  }
  return Object.fromEntries(
    Object.entries(FIREBASE_VARIABLES).map(([key, name]) => [key, process.env[name]]),
  );
}

/** What the production app shares with the dev project, which needs no Firebase configuration. */
export const appIdentity = {
  name: 'Baulkline',
  slug: 'baulkline',
  scheme: 'baulkline',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  // Memoises components, so that a tap renders only what it changes.
  experiments: { reactCompiler: true },
};

export default () => ({
  ...appIdentity,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // Backups would copy the signed-in session and the outbox to another phone.
    allowBackup: false,
    // Only the push token needs this file; reminders work without it.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  locales: { en: createLocale('en'), pl: createLocale('pl') },
  plugins: [
    [
      'expo-calendar',
      { calendarPermission: CALENDAR_PERMISSION_TEXTS.en, remindersPermission: false },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#00D4FF' }],
    ['expo-localization', { supportedLocales: ['en', 'pl'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
  extra: { firebase: readFirebaseConfig() },
});
