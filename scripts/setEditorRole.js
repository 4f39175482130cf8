// Grants or revokes the tournament editor role, which no client can write (see docs/accounts.md).
import { emailSchema } from '@baulkline/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import * as v from 'valibot';

const USAGE = 'Usage: npm run set-editor-role -- <email> true|false';
const argumentsSchema = v.strictTuple([emailSchema, v.picklist(['true', 'false'])]);

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

const parsedArguments = v.safeParse(argumentsSchema, process.argv.slice(2));
if (!parsedArguments.success) {
  exitWithError(USAGE);
}
const [email, roleFlag] = parsedArguments.output;
const isEditor = roleFlag === 'true';

initializeApp();
const [user] = (await getAuth().getUsers([{ email }])).users;
if (!user) {
  exitWithError(`No user has the e-mail address ${email}`);
}
const profileReference = getFirestore().doc(`profiles/${user.uid}`);
if (!(await profileReference.get()).exists) {
  exitWithError(`${email} has no profile; the user must complete onboarding first`);
}
await profileReference.update({ isEditor, syncedAt: FieldValue.serverTimestamp() });
console.log(`Set isEditor to ${isEditor} for ${email}`);
