import { COUNTRIES, inferCityCountry, suggestTowns } from '@baulkline/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { Chip } from '../../components/Chip.js';
import { Field, FieldFrame } from '../../components/Field.js';
import { Row } from '../../components/Layout.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useTranslation } from '../../i18n/useTranslation.js';

const MAX_SUGGESTION_COUNT = 5;

/** The `city` and `country` of a profile `form` (see useForm). A known town sets the country. */
export function CityFields({ form }) {
  const { t } = useTranslation();
  const { city, country } = form.values;
  // A prefix of the typed name can be a town abroad, which must not change the country for good.
  const [chosenCountry, setChosenCountry] = useState(country);
  const [suggestions, setSuggestions] = useState([]);

  function changeCity(text) {
    form.setValue('city', text);
    form.setValue('country', inferCityCountry(text, chosenCountry));
    setSuggestions(suggestTowns(text, MAX_SUGGESTION_COUNT));
  }

  function chooseCountry(value) {
    form.setValue('country', value);
    setChosenCountry(value);
  }

  function chooseTown(town) {
    form.setValue('city', town.name);
    chooseCountry(town.country);
    setSuggestions([]);
  }

  return (
    <>
      <Field
        label={t('onboarding.city')}
        hint={suggestions.length === 0 && t('onboarding.cityHint')}
        icon={Search}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={city}
        error={form.getError('city')}
        onChangeText={changeCity}
      />
      {suggestions.length > 0 && (
        <Row shouldWrap>
          {suggestions.map((town) => (
            <Chip
              key={`${town.country}/${town.name}`}
              role="button"
              icon={MapPin}
              label={town.name}
              onPress={() => chooseTown(town)}
            />
          ))}
        </Row>
      )}
      <FieldFrame label={t('onboarding.country')}>
        <SegmentedControl
          label={t('onboarding.country')}
          options={COUNTRIES.map((value) => ({ value, label: t(`common.countries.${value}`) }))}
          value={country}
          onChange={chooseCountry}
        />
      </FieldFrame>
    </>
  );
}
