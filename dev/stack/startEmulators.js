import { createWriteStream, existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';

import { LOOPBACK_HOST, PROJECT_ID } from '../stackConfig.js';

import { startProcess } from './childProcesses.js';

const CONFIG_PATH = 'firebase.dev.json';
const LAN_CONFIG_PATH = 'firebase.lan.json';
const LOG_PATH = '.local/emulators.log';

async function writeLanConfig() {
  const config = await readFile(CONFIG_PATH, 'utf8');
  await writeFile(LAN_CONFIG_PATH, config.replaceAll(LOOPBACK_HOST, '0.0.0.0'));
  return LAN_CONFIG_PATH;
}

function getDataParameters(dataDirectory) {
  if (!dataDirectory) {
    return [];
  }
  const importParameters = existsSync(dataDirectory) ? ['--import', dataDirectory] : [];
  return [...importParameters, '--export-on-exit', dataDirectory];
}

/**
 * Starts Auth, Firestore and Functions, and returns the process with a `ready` promise.
 * Without `dataDirectory`, the data is discarded on exit.
 */
export async function startEmulators({ dataDirectory, isLan, env, onLine = () => {} }) {
  const configPath = isLan ? await writeLanConfig() : CONFIG_PATH;
  const emulators = startProcess(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      configPath,
      ...getDataParameters(dataDirectory),
    ],
    // Its own process group: a second SIGINT, from the terminal, would skip the data export.
    {
      stdio: ['ignore', 'pipe', 'pipe'],
      detached: true,
      env: { FUNCTIONS_DISCOVERY_TIMEOUT: '60', ...env },
    },
  );
  const log = createWriteStream(LOG_PATH);
  emulators.child.stderr.pipe(log, { end: false });
  const ready = new Promise((resolve, reject) => {
    createInterface({ input: emulators.child.stdout }).on('line', (line) => {
      log.write(`${line}\n`);
      onLine(line);
      if (line.includes('All emulators ready')) {
        resolve();
      }
    });
    emulators.exited.then(() => reject(new Error(`The emulators stopped. See ${LOG_PATH}.`)));
  });
  return { ...emulators, ready };
}
