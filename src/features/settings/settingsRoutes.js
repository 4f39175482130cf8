import { ChangeEmailScreen } from './ChangeEmailScreen.js';
import { CreditsScreen } from './CreditsScreen.js';
import { DeleteAccountScreen } from './DeleteAccountScreen.js';
import { EditProfileScreen } from './EditProfileScreen.js';
import { PrivacyScreen } from './PrivacyScreen.js';
import { SettingsScreen } from './SettingsScreen.js';

export const settingsRoutes = {
  Settings: () => SettingsScreen,
  EditProfile: () => EditProfileScreen,
  ChangeEmail: () => ChangeEmailScreen,
  DeleteAccount: () => DeleteAccountScreen,
  Privacy: () => PrivacyScreen,
  Credits: () => CreditsScreen,
};
