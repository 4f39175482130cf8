import { spawn } from 'node:child_process';
import { once } from 'node:events';

// These keep the tools off the network.
const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  METADATA_SERVER_DETECTION: 'none',
};

/** Returns `{ child, exited, stop }`. `exited` resolves to the exit code. */
export function startProcess(command, parameters, { env, ...options } = {}) {
  const child = spawn(command, parameters, {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
  });
  const exited = once(child, 'exit').then(([code]) => code ?? 1);
  function stop() {
    child.kill('SIGINT');
    return exited;
  }
  return { child, exited, stop };
}

/** Resolves on Ctrl-C or termination. Later signals are ignored, so that shutdown completes. */
export function waitForStopSignal() {
  return new Promise((resolve) => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve));
  });
}
