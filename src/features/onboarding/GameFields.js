import { MAX_WEEKLY_HOURS } from '@baulkline/domain';

import { Card } from '../../components/Card.js';
import { SliderField } from '../../components/SliderField.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { LevelPicker } from './LevelPicker.js';

/** The `level` and `weeklyHours` of a profile `form` (see useForm). */
export function GameFields({ form }) {
  const { t } = useTranslation();
  const { level, weeklyHours } = form.values;
  return (
    <>
      <LevelPicker
        value={level}
        error={form.getError('level')}
        onChange={(value) => form.setValue('level', value)}
      />
      <Card>
        <SliderField
          label={t('onboarding.weeklyHours')}
          hint={t('onboarding.weeklyHoursHint')}
          maximum={MAX_WEEKLY_HOURS}
          value={weeklyHours}
          valueText={t('common.hours', { count: weeklyHours })}
          onChange={(value) => form.setValue('weeklyHours', value)}
        />
      </Card>
    </>
  );
}
