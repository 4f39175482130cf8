export const ai = {
  consentTitle: 'Turn on the AI coach?',
  consentMessage:
    'An AI service writes your replies, plans and pep talks. You can turn it off in Settings.',
  consentDetails: {
    sent: {
      title: 'What is sent',
      message: 'Your questions, level, training results, plan, check-ins and tournament details.',
    },
    notSent: { title: 'What isn’t', message: 'The name and e-mail address on your account.' },
    accuracy: {
      title: 'It can be wrong',
      message: 'It isn’t medical advice. You can report anything it writes.',
    },
  },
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
