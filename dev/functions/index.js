import { initializeApp } from 'firebase-admin/app';

import { createChatCompletionsModel } from '../../functions/ai/createChatCompletionsModel.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { createSmtpMailer } from '../../functions/mail/createSmtpMailer.js';
import { createFakeCoachModel } from '../../test/fakes/createFakeCoachModel.js';
import { LOOPBACK_HOST, PORTS } from '../stackConfig.js';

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
  model: process.env.AI_BASE_URL ? createChatCompletionsModel(process.env) : createFakeCoachModel(),
  mailer: createSmtpMailer({
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
    MAIL_FROM: 'Baulkline <no-reply@example.test>',
  }),
});
