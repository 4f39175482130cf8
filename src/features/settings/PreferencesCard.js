import { LANGUAGES } from '@baulkline/domain';
import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { Card } from '../../components/Card.js';
import { useDialog } from '../../components/DialogProvider.js';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useLanguagePreference } from '../../i18n/LanguageProvider.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useProfile } from '../../sync/useRecords.js';
import { useUpdateOnlineProfile } from '../../sync/useUpdateOnlineProfile.js';
import { useEnsureAiConsent } from '../ai/useEnsureAiConsent.js';

function LanguageRow() {
  const { t } = useTranslation();
  const dialog = useDialog();
  const [preference, savePreference] = useLanguagePreference();
  const chooseLanguage = useToastAction(async () => {
    const choice = await dialog.chooseAction({
      title: t('settings.language'),
      actions: ['system', ...LANGUAGES].map((value) => ({
        value,
        label: t(`settings.languages.${value}`),
        role: 'radio',
        'aria-checked': value === preference,
        trailing: value === preference ? <Icon icon={Check} /> : null,
      })),
    });
    if (choice) {
      await savePreference(choice);
    }
  });
  return (
    <ListRow
      icon={Languages}
      title={t('settings.language')}
      subtitle={t(`settings.languages.${preference}`)}
      onPress={chooseLanguage.run}
    />
  );
}

function AiConsentRow() {
  const { t } = useTranslation();
  const hasConsent = Boolean(useProfile().aiConsentAt);
  const ensureAiConsent = useEnsureAiConsent();
  const updateOnlineProfile = useUpdateOnlineProfile();
  const changeConsent = useToastAction((shouldConsent) =>
    shouldConsent ? ensureAiConsent() : updateOnlineProfile({ aiConsentAt: null }),
  );
  return (
    <SwitchRow
      icon={Sparkles}
      title={t('settings.ai.title')}
      subtitle={t(hasConsent ? 'settings.ai.on' : 'settings.ai.off')}
      isOn={hasConsent}
      isDisabled={changeConsent.isPending}
      onChange={changeConsent.run}
    />
  );
}

export function PreferencesCard() {
  return (
    <Card isList>
      <LanguageRow />
      <AiConsentRow />
    </Card>
  );
}
