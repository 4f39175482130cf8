import {
  CATEGORIES,
  getPlanEndDate,
  getSessionMinutes,
  MAX_PLAN_DAYS,
  MAX_SESSIONS_PER_WEEK,
} from '@baulkline/domain';

import { Card } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { DateField } from '../../components/DateField.js';
import { FieldError } from '../../components/FieldError.js';
import { Column, Row } from '../../components/Layout.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SliderField } from '../../components/SliderField.js';
import { Stepper } from '../../components/Stepper.js';
import { Text } from '../../components/Text.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useProfile } from '../../sync/useRecords.js';

const LENGTH_PRESETS = [7, 14, 21, MAX_PLAN_DAYS];

function FieldHeading({ title, hint }) {
  return (
    <Column gap="none">
      <Text variant="strong">{title}</Text>
      <Text variant="caption" color="textSecondary" accessibilityLiveRegion="polite">
        {hint}
      </Text>
    </Column>
  );
}

function FocusCard({ form }) {
  const { t } = useTranslation();
  const hint = form.weakestCategory
    ? t('plans.generator.weakestHint', { category: t(`common.categories.${form.weakestCategory}`) })
    : t('plans.generator.focusHint');
  return (
    <Card>
      <FieldHeading title={t('plans.generator.focus')} hint={hint} />
      <Row shouldWrap>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`common.categories.${category}`)}
            isSelected={form.values.focus.includes(category)}
            onPress={() => form.toggleFocus(category)}
          />
        ))}
      </Row>
      <FieldError message={form.getError('focus')} />
    </Card>
  );
}

function LengthCard({ form }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const { settings, maxLengthDays } = form;

  function getHint() {
    if (form.isLengthCapped) {
      return maxLengthDays < MAX_PLAN_DAYS
        ? t('plans.generator.cappedByTarget')
        : t('plans.generator.cappedByLimit', { count: MAX_PLAN_DAYS });
    }
    return settings
      ? t('plans.generator.lengthHint', {
          date: formatDate(getPlanEndDate(today, settings.lengthDays), 'long'),
        })
      : t('plans.generator.startsToday');
  }

  return (
    <Card>
      <FieldHeading title={t('plans.generator.lengthDays')} hint={getHint()} />
      <Stepper
        {...form.getFieldProps('lengthDays')}
        label={t('plans.generator.lengthDays')}
        isLabelHidden
        minimum={1}
        maximum={maxLengthDays}
        onChangeText={form.setLengthText}
      />
      <SegmentedControl
        label={t('plans.generator.lengthPresets')}
        options={LENGTH_PRESETS.map((count) => ({
          value: String(count),
          label: t('common.days', { count }),
        }))}
        value={form.values.lengthDays}
        onChange={form.setLengthText}
      />
    </Card>
  );
}

export function PlanGeneratorFields({ form }) {
  const { t } = useTranslation();
  const { formatMinutes } = useFormat();
  const { weeklyHours } = useProfile();
  const today = useToday();
  const { sessionsPerWeek, targetDate } = form.values;
  const isTargetAfterEnd =
    Boolean(targetDate && form.settings) &&
    getPlanEndDate(today, form.settings.lengthDays) < targetDate;
  return (
    <>
      <FocusCard form={form} />
      <LengthCard form={form} />
      <Card>
        <SliderField
          label={t('plans.generator.sessionsPerWeek')}
          hint={t('plans.generator.budgetHint', {
            minutes: formatMinutes(getSessionMinutes(weeklyHours, sessionsPerWeek)),
            budget: formatMinutes(weeklyHours * 60),
          })}
          maximum={MAX_SESSIONS_PER_WEEK}
          value={sessionsPerWeek}
          onChange={(value) => form.setValue('sessionsPerWeek', value)}
        />
      </Card>
      <DateField
        label={t('plans.generator.targetDate')}
        placeholder={t('plans.generator.targetPlaceholder')}
        hint={t(isTargetAfterEnd ? 'plans.generator.targetAfterEnd' : 'plans.generator.targetHint')}
        value={targetDate}
        minDate={today}
        isClearable
        onChange={form.setTargetDate}
      />
    </>
  );
}
