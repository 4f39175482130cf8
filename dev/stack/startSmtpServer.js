import { once } from 'node:events';
import { appendFile, writeFile } from 'node:fs/promises';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, MAILBOX_PATH, PORTS } from '../stackConfig.js';

/** Accepts every message, stores it in the mailbox file and passes it to `onMessage`. */
export async function startSmtpServer(onMessage) {
  await writeFile(MAILBOX_PATH, '');

  async function receiveMessage(stream) {
    const { to, subject, text, html } = await simpleParser(stream);
    const message = { to: to.value[0].address, subject, text, html };
    await appendFile(MAILBOX_PATH, `${JSON.stringify(message)}\n`);
    onMessage(message);
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => receiveMessage(stream).then(() => callback(), callback),
  });
  await once(server.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');
  return { stop: () => new Promise((resolve) => server.close(resolve)) };
}
