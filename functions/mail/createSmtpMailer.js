import { requireSetting } from '../requireSetting.js';

/** Settings are read at send time, because secrets are unset while functions are deployed. */
export function createSmtpMailer(environment) {
  return {
    async sendMail({ to, subject, text, html }) {
      // Imported here to keep it out of the cold start of the other functions.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport(requireSetting(environment, 'SMTP_URL'));
      const from = requireSetting(environment, 'MAIL_FROM');
      await transport.sendMail({ from, to: { address: to }, subject, text, html });
    },
  };
}
