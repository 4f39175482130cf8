import { readFileSync } from 'node:fs';

import { MAILBOX_PATH } from '../../dev/stackConfig.js';

export function extractSignInCode(message) {
  return message.text.match(/\d{8}/)[0];
}

/** Returns the code of the last message that the local SMTP server received for `email`. */
export function readSignInCode(email) {
  const lines = readFileSync(MAILBOX_PATH, 'utf8').split('\n');
  return extractSignInCode(JSON.parse(lines.findLast((line) => line.includes(`"to":"${email}"`))));
}

export function getWrongCode(code) {
  return code === '00000000' ? '11111111' : '00000000';
}
