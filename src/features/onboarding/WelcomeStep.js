import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Trophy from 'lucide-react-native/icons/trophy';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Text } from '../../components/Text.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useAuthState } from '../auth/useAuthState.js';
import { useSignOut } from '../auth/useSignOut.js';

import { NameField } from './NameField.js';

const BENEFIT_ICONS = { plans: CalendarDays, progress: ChartLine, tournaments: Trophy };

export function WelcomeStep({ form, onSubmit }) {
  const { t } = useTranslation();
  const { email } = useAuthState().account;
  const signOut = useSignOut();
  return (
    <>
      <NameField
        form={form}
        hint={t('onboarding.displayNameHint')}
        enterKeyHint="next"
        onSubmitEditing={onSubmit}
      />
      <Card isList>
        {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`onboarding.benefits.${name}.title`)}
            subtitle={t(`onboarding.benefits.${name}.message`)}
          />
        ))}
      </Card>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('onboarding.signedInAs', { email })}
      </Text>
      <Button variant="link" isCompact label={t('home.useAnotherAccount')} onPress={signOut.run} />
    </>
  );
}
