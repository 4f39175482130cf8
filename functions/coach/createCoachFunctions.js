import { coachRequestSchema, FUNCTIONS_REGION } from '@baulkline/domain';
import { onDocumentDeleted } from 'firebase-functions/firestore';

import { defineCallable } from '../defineCallable.js';

import { deleteThreadMessages } from './deleteThreadMessages.js';
import { SEND_TIMEOUT_SECONDS } from './messageClaims.js';
import { sendCoachMessage } from './sendCoachMessage.js';

export function createCoachFunctions(dependencies) {
  return {
    coachSend: defineCallable(
      {
        schema: coachRequestSchema,
        handler: sendCoachMessage,
        secrets: dependencies.secrets.model,
        timeoutSeconds: SEND_TIMEOUT_SECONDS,
      },
      dependencies,
    ),
    deleteThreadMessages: onDocumentDeleted(
      { document: 'coachThreads/{threadId}', region: FUNCTIONS_REGION, retry: true },
      (event) => deleteThreadMessages(event.data, dependencies),
    ),
  };
}
