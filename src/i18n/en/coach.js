export const coach = {
  prompt: 'What shall we work on?',
  ask: 'Ask your coach',
  send: 'Send',
  offline: 'You’re offline. The coach needs a connection.',
};
