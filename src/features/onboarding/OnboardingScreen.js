import {
  COUNTRIES,
  createProfile,
  LEVELS,
  MAX_WEEKLY_HOURS,
  profileSchema,
} from '@baulkline/domain';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ChipGroup } from '../../components/Chip.js';
import { Field } from '../../components/Field.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SliderField } from '../../components/SliderField.js';
import { Text } from '../../components/Text.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useForm } from '../../hooks/useForm.js';
import { useSync } from '../../sync/SyncProvider.js';

const INITIAL_VALUES = {
  displayName: '',
  level: 'beginner',
  city: '',
  country: 'PL',
  weeklyHours: 4,
};

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { userId, engine } = useSync();
  const form = useForm({ schema: profileSchema, initialValues: INITIAL_VALUES });
  const save = useToastAction(async () => {
    const fields = form.validate();
    if (fields) {
      await engine.saveRecords([{ collection: 'profiles', record: createProfile(userId, fields) }]);
    }
  });
  const bindChoice = (name) => ({
    label: t(`onboarding.${name}`),
    value: form.values[name],
    onChange: (value) => form.setValue(name, value),
  });
  return (
    <Screen footer={<Button label={t('onboarding.finish')} onPress={save.run} />}>
      <Text role="heading" variant="display">
        {t('onboarding.title')}
      </Text>
      <Field
        label={t('onboarding.displayName')}
        autoComplete="name"
        {...form.getFieldProps('displayName')}
      />
      <ChipGroup
        options={LEVELS.map((value) => ({ value, label: t(`common.levels.${value}`) }))}
        {...bindChoice('level')}
      />
      <Field label={t('onboarding.city')} {...form.getFieldProps('city')} />
      <SegmentedControl
        options={COUNTRIES.map((value) => ({ value, label: t(`common.countries.${value}`) }))}
        {...bindChoice('country')}
      />
      <Card>
        <SliderField
          maximum={MAX_WEEKLY_HOURS}
          valueText={t('common.hours', { count: form.values.weeklyHours })}
          {...bindChoice('weeklyHours')}
        />
      </Card>
    </Screen>
  );
}
