export const auth = {
  email: 'E-mail',
  password: 'Hasło',
  showPassword: 'Pokaż hasło',
  hidePassword: 'Ukryj hasło',
  signIn: 'Zaloguj się',
  signUp: 'Zarejestruj się',
  createAccount: 'Załóż konto',
  verifyTitle: 'Potwierdź e-mail',
  verifyMessage: 'Otwórz link wysłany na adres {{email}}. Ten ekran sam przejdzie dalej.',
  resend: 'Wyślij ponownie',
  verificationSent: 'Wysłaliśmy nowy link.',
  failures: {
    'wrong-password': 'Błędny e-mail lub hasło.',
    'email-in-use': 'Ten adres ma już konto.',
    'too-many-attempts': 'Zbyt wiele prób. Odczekaj kilka minut.',
  },
};
