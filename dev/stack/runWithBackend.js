import { mkdir } from 'node:fs/promises';

import { checkPrerequisites } from './checkPrerequisites.js';
import { waitForStopSignal } from './childProcesses.js';
import { startEmulators } from './startEmulators.js';
import { startSmtpServer } from './startSmtpServer.js';

/**
 * Starts the emulators and the SMTP server, then runs `task({ ready, addService })` until it
 * ends or a stop signal arrives. Every service is stopped, and the process exits with the task's
 * exit code.
 */
export async function runWithBackend({ onMail = () => {}, ...emulatorOptions }, task) {
  const services = [];
  function addService(service) {
    services.unshift(service);
    return service;
  }

  let exitCode = 1;
  try {
    await checkPrerequisites();
    const stopSignal = waitForStopSignal().then(() => 130);
    await mkdir('.local', { recursive: true });
    addService(await startSmtpServer(onMail));
    const { ready } = addService(await startEmulators(emulatorOptions));
    exitCode = await Promise.race([task({ ready, addService }), stopSignal]);
  } catch (error) {
    console.error(error.message);
  }
  await Promise.all(services.map((service) => service.stop()));
  process.exit(exitCode);
}
