export const ai = {
  consentTitle: 'Turn on the AI coach?',
  consentMessage:
    'Your questions, level, training results, plan, check-ins and saved tournament details are sent to an AI service to write replies, plans and pep talks. Your name and e-mail address are not. You can turn this off in Settings.',
  agree: 'I agree',
  notNow: 'Not now',
  report: 'Report a problem',
  reportTitle: 'What’s wrong with it?',
  reportMessage: 'The text you report is sent to the Baulkline team.',
  reportReasons: {
    wrong: 'It’s wrong or misleading',
    harmful: 'It could cause harm',
    offensive: 'It’s offensive',
    other: 'Something else',
  },
  reportSent: 'Thanks. Your report has been sent.',
};
