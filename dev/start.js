import { utimesSync, watch } from 'node:fs';
import { parseArgs } from 'node:util';

import { seedEmulators, TEST_LOGINS, TEST_PASSWORD } from './seed/seedEmulators.js';
import { startProcess } from './stack/childProcesses.js';
import { runWithBackend } from './stack/runWithBackend.js';
import { PORTS, PREVIEW_URL } from './stackConfig.js';

const { values: flags } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });

function printEmailLink(line) {
  if (/follow this link|Error/.test(line)) {
    console.log(line);
  }
}

function printMail({ to, subject, text }) {
  console.log(`\nE-mail to ${to}: ${subject}\n${text}`);
}

function printSummary() {
  console.log(`\nBaulkline is running. Ctrl-C stops it and keeps its data.\n`);
  console.log(`  Browser preview  ${PREVIEW_URL}`);
  console.log(
    `  Coach            ${process.env.AI_BASE_URL ?? 'rule-based fake (set AI_BASE_URL for a real model)'}`,
  );
  console.log(`  Test logins      password: ${TEST_PASSWORD}`);
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`    ${email.padEnd(22)}${description}`);
  }
  console.log('\nE-mailed codes and links are printed here.\n');
}

// The emulator reloads only when its own source directory changes.
function reloadFunctionsOnChange() {
  const watcher = watch('functions', { recursive: true }, () =>
    utimesSync('dev/functions/index.js', new Date(), new Date()),
  );
  return { stop: () => watcher.close() };
}

const options = {
  dataDirectory: '.local/emulator-data',
  isLan: flags.lan,
  onLine: printEmailLink,
  onMail: printMail,
};

await runWithBackend(options, async ({ ready, addService }) => {
  console.log('Starting the Firebase emulators…');
  await ready;
  await seedEmulators();
  addService(reloadFunctionsOnChange());
  printSummary();
  const parameters = [
    'start',
    flags.lan ? '--lan' : '--localhost',
    '--port',
    String(PORTS.preview),
  ];
  return addService(startProcess('expo', parameters, { cwd: 'dev' })).exited;
});
