import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST, PORTS } from '../stackConfig.js';

const PROGRAMS = [
  { command: 'java', argument: '-version', name: 'Java' },
  { command: 'firebase', argument: '--version', name: 'The Firebase CLI' },
];

async function isPortFree(port) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

/** Rejects with a one-line message for the first missing program or busy port. */
export async function checkPrerequisites() {
  for (const { command, argument, name } of PROGRAMS) {
    if (spawnSync(command, [argument]).status !== 0) {
      throw new Error(`${name} was not found on PATH. See "Prerequisites" in README.md.`);
    }
  }
  for (const [name, port] of Object.entries(PORTS)) {
    if (!(await isPortFree(port))) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the program that holds it, such as another "npm run dev".`,
      );
    }
  }
}
