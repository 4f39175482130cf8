import { PrivacyScreen } from '../settings/PrivacyScreen.js';

import { ForgotPasswordScreen } from './ForgotPasswordScreen.js';
import { SignInCodeScreen } from './SignInCodeScreen.js';
import { SignInScreen } from './SignInScreen.js';
import { SignUpScreen } from './SignUpScreen.js';

export const authRoutes = {
  SignIn: () => SignInScreen,
  SignUp: () => SignUpScreen,
  SignInCode: () => SignInCodeScreen,
  ForgotPassword: () => ForgotPasswordScreen,
  Privacy: () => PrivacyScreen,
};
