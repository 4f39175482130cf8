import { COUNTRIES, TOURNAMENT_LEVELS } from '@baulkline/domain';

import { Button } from '../../../components/Button.js';
import { Chip, ChipGroup } from '../../../components/Chip.js';
import { Row } from '../../../components/Layout.js';
import { SectionTitle } from '../../../components/SectionTitle.js';
import { Sheet } from '../../../components/Sheet.js';
import { useTranslation } from '../../../i18n/useTranslation.js';

export function CountryAndLevelSheet({ filters: { country, levels }, onChange, onClose }) {
  const { t } = useTranslation();
  const countryOptions = [
    ...COUNTRIES.map((value) => ({ value, label: t(`common.countries.${value}`) })),
    { value: null, label: t('tournaments.filters.bothCountries') },
  ];
  // "All levels" stands for the full list, so no single level shows as selected beside it.
  const selectedLevels = levels.length === TOURNAMENT_LEVELS.length ? [] : levels;

  function toggleLevel(toggledLevel) {
    const nextLevels = TOURNAMENT_LEVELS.filter((level) =>
      level === toggledLevel ? !selectedLevels.includes(level) : selectedLevels.includes(level),
    );
    onChange({ levels: nextLevels.length > 0 ? nextLevels : TOURNAMENT_LEVELS });
  }

  return (
    <Sheet
      title={t('tournaments.filters.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <SectionTitle title={t('tournaments.filters.country')} />
      <ChipGroup
        label={t('tournaments.filters.country')}
        options={countryOptions}
        value={country}
        onChange={(value) => onChange({ country: value })}
      />
      <SectionTitle title={t('tournaments.filters.level')} />
      <Row shouldWrap>
        {TOURNAMENT_LEVELS.map((level) => (
          <Chip
            key={level}
            label={t(`common.levels.${level}`)}
            isSelected={selectedLevels.includes(level)}
            onPress={() => toggleLevel(level)}
          />
        ))}
        <Chip
          label={t('tournaments.filters.allLevels')}
          isSelected={selectedLevels.length === 0}
          onPress={() => onChange({ levels: TOURNAMENT_LEVELS })}
        />
      </Row>
    </Sheet>
  );
}
