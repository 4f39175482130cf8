import {
  documentIdSchema,
  emailCodeRequestSchema,
  verifyCodeRequestSchema,
} from '@baulkline/domain';
import * as v from 'valibot';

import { defineCallable } from '../defineCallable.js';

import { checkAccount } from './checkAccount.js';
import { deleteAccount } from './deleteAccount.js';
import { sendEmailCode } from './sendEmailCode.js';
import { verifyEmailCode } from './verifyEmailCode.js';

export function createAccountFunctions(dependencies) {
  return {
    emailCode: defineCallable(
      {
        schema: emailCodeRequestSchema,
        handler: sendEmailCode,
        isPublic: true,
        secrets: dependencies.secrets.mailer,
      },
      dependencies,
    ),
    verifyCode: defineCallable(
      { schema: verifyCodeRequestSchema, handler: verifyEmailCode, isPublic: true },
      dependencies,
    ),
    checkAccount: defineCallable(
      { schema: v.object({ userId: documentIdSchema }), handler: checkAccount, isPublic: true },
      dependencies,
    ),
    deleteAccount: defineCallable(
      { schema: v.object({}), handler: deleteAccount, timeoutSeconds: 300 },
      dependencies,
    ),
  };
}
