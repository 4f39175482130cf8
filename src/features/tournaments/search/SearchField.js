import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Field } from '../../../components/Field.js';
import { IconButton } from '../../../components/IconButton.js';

export function SearchField({ value, onChange }) {
  const { t } = useTranslation();
  const clearLabel = t('tournaments.search.clear');
  return (
    <Field
      label={t('tournaments.search.label')}
      isLabelHidden
      placeholder={t('tournaments.search.placeholder')}
      icon={Search}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton icon={X} size={18} label={clearLabel} onPress={() => onChange('')} />
        )
      }
    />
  );
}
