import { createTranslator } from '../../src/i18n/createTranslator.js';

import { createTestAccount } from './createTestAccount.js';

/**
 * What a player does in the browser preview. `t` gives the app's strings in `language`, and
 * `tap(locator)` activates a control.
 */
export function createBrowserApp(page, language, tap = (locator) => locator.click()) {
  const { t } = createTranslator(language);
  const getControl = (name, role = 'button') =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true });
  const press = (name, role) => tap(getControl(name, role).last());
  const typeInto = (label, text, index = 0) =>
    page
      .getByLabel(label, { exact: true })
      .and(page.locator('input, textarea'))
      .filter({ visible: true })
      .nth(index)
      .fill(text);

  async function signIn({ email, password }) {
    await page.goto('/');
    await typeInto(t('auth.email'), email);
    await typeInto(t('auth.password'), password);
    await press(t('auth.signIn'));
  }

  return {
    t,
    language,
    getControl,
    tap,
    press,
    typeInto,
    signIn,
    getText: (text) => page.getByText(text).filter({ visible: true }).first(),
    /** `name` is a route name, such as "Plans". */
    openTab: (name) => press(t(`home.tabs.${name}`), 'tab'),

    /** Creates an account from `accountOptions`, signs in and waits for Home. */
    async openHome(accountOptions) {
      const account = await createTestAccount(accountOptions);
      await signIn(account);
      await page.getByRole('tablist').waitFor();
      return account;
    },
  };
}
