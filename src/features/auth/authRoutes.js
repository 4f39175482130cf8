import { SignInScreen } from './SignInScreen.js';
import { SignUpScreen } from './SignUpScreen.js';

export const authRoutes = { SignIn: SignInScreen, SignUp: SignUpScreen };
