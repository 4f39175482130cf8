export const PROJECT_ID = 'demo-baulkline';
export const LOOPBACK_HOST = '127.0.0.1';

// firebase.dev.json repeats the three emulator ports.
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, smtp: 2525, preview: 8081 };

export const FIREBASE_CONFIG = { projectId: PROJECT_ID, apiKey: 'emulator-api-key' };
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.preview}`;

/** The local SMTP server appends each message to this file, one JSON object a line. */
export const MAILBOX_PATH = '.local/mailbox.jsonl';
