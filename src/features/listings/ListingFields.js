import { moveListingDates, TOURNAMENT_LEVELS } from '@baulkline/domain';

import { ChipGroup } from '../../components/Chip.js';
import { DateField } from '../../components/DateField.js';
import { Field, FieldFrame } from '../../components/Field.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { CityFields } from '../onboarding/CityFields.js';

export function ListingFields({ form }) {
  const { t } = useTranslation();
  const { level, startDate, endDate } = form.values;
  const getOptionalLabel = (column) =>
    t('listings.form.optional', { label: t(`listings.columns.${column}`) });
  const changeStartDate = (date) =>
    form.setValues((values) => ({ ...values, ...moveListingDates(values, date) }));
  return (
    <>
      <Field
        label={t('listings.columns.name')}
        autoCapitalize="words"
        {...form.getFieldProps('name')}
      />
      <FieldFrame label={t('listings.columns.level')}>
        <ChipGroup
          label={t('listings.columns.level')}
          options={TOURNAMENT_LEVELS.map((value) => ({
            value,
            label: t(`common.levels.${value}`),
          }))}
          value={level}
          onChange={(value) => form.setValue('level', value)}
        />
      </FieldFrame>

      <SectionTitle title={t('listings.form.when')} />
      <DateField
        label={t('listings.columns.startDate')}
        value={startDate}
        error={form.getError('startDate')}
        onChange={changeStartDate}
      />
      <DateField
        label={t('listings.columns.endDate')}
        placeholder={t('listings.form.oneDay')}
        value={endDate}
        minDate={startDate}
        isClearable
        error={form.getError('endDate')}
        onChange={(date) => form.setValue('endDate', date)}
      />

      <SectionTitle title={t('listings.form.where')} />
      <CityFields form={form} />
      <Field
        label={getOptionalLabel('venue')}
        autoCapitalize="words"
        {...form.getFieldProps('venue')}
      />

      <SectionTitle title={t('listings.form.details')} />
      <Field
        label={getOptionalLabel('format')}
        placeholder={t('listings.form.formatExample')}
        {...form.getFieldProps('format')}
      />
      <Field
        label={getOptionalLabel('entryFeeText')}
        placeholder={t('listings.form.entryFeeExample')}
        {...form.getFieldProps('entryFeeText')}
      />
      <Field
        label={getOptionalLabel('infoUrl')}
        placeholder={t('listings.form.linkExample')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getFieldProps('infoUrl')}
      />
    </>
  );
}
