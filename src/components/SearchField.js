import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { useTranslation } from '../i18n/useTranslation.js';

import { Field } from './Field.js';
import { IconButton } from './IconButton.js';

export function SearchField({ label, placeholder = label, value, onChangeText, style }) {
  const { t } = useTranslation();
  const clearButton = value !== '' && (
    <IconButton
      icon={X}
      size={18}
      label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <Field
      label={label}
      isLabelHidden
      placeholder={placeholder}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={clearButton}
      style={style}
    />
  );
}
