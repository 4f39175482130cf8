export const auth = {
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: 'Sign in',
  signUp: 'Sign up',
  createAccount: 'Create an account',
  verifyTitle: 'Confirm your e-mail',
  verifyMessage: 'Open the link we sent to {{email}}. This screen moves on by itself.',
  resend: 'Send it again',
  verificationSent: 'We’ve sent a new link.',
  failures: {
    'wrong-password': 'Wrong e-mail or password.',
    'email-in-use': 'That address already has an account.',
    'too-many-attempts': 'Too many attempts. Wait a few minutes.',
  },
};
