// Runs each command-line argument as a shell command against a throwaway stack: empty emulators,
// the SMTP server and a release export of the browser preview. With no argument, the stack stays
// up until Ctrl-C, for running single tests.
import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { startProcess } from '../dev/stack/childProcesses.js';
import { runWithBackend } from '../dev/stack/runWithBackend.js';
import { LOOPBACK_HOST, PORTS } from '../dev/stackConfig.js';

const commands = process.argv.slice(2);

async function servePreview(addService) {
  const parameters = ['export', '--platform', 'web', '--output-dir', 'dist'];
  const options = { cwd: 'dev', env: { EXPO_UNSTABLE_HEADLESS: '1' } };
  const exitCode = await addService(startProcess('expo', parameters, options)).exited;
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code ${exitCode}`);
  }
  const server = createServer(sirv('dev/dist', { single: true, maxAge: 3600 }));
  await once(server.listen(PORTS.preview, LOOPBACK_HOST), 'listening');
  addService({ stop: () => server.close() });
}

// An empty AI_BASE_URL selects the fake model, whatever the developer's shell holds.
await runWithBackend({ env: { AI_BASE_URL: '' } }, async ({ ready, addService }) => {
  await Promise.all([ready, servePreview(addService)]);
  if (commands.length === 0) {
    console.log('The test stack is ready. Run "npx jest <path>" or "npx playwright test <path>".');
    await new Promise(() => {});
  }
  for (const command of commands) {
    const exitCode = await addService(startProcess(command, [], { shell: true })).exited;
    if (exitCode !== 0) {
      return exitCode;
    }
  }
  return 0;
});
