export const settings = {
  title: 'Ustawienia',
  signOut: 'Wyloguj się',
};
