import { initializeApp } from 'firebase-admin/app';
import { defineSecret } from 'firebase-functions/params';

import { createChatCompletionsModel } from './ai/createChatCompletionsModel.js';
import { createFunctions } from './createFunctions.js';
import { createSmtpMailer } from './mail/createSmtpMailer.js';

export const {
  coachSend,
  generatePlan,
  prePep,
  emailCode,
  verifyCode,
  checkAccount,
  deleteAccount,
  deleteThreadMessages,
} = createFunctions({
  app: initializeApp(),
  model: createChatCompletionsModel(process.env),
  mailer: createSmtpMailer(process.env),
  secrets: { model: [defineSecret('AI_API_KEY')], mailer: [defineSecret('SMTP_URL')] },
});
