export const settings = {
  title: 'Settings',
  signOut: 'Sign out',
};
