import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { colors, MIN_TOUCH_SIZE } from '../../theme/tokens.js';

/** Replaces a ListRow's trailing control while its action runs. */
export function RowSpinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.accent}
      style={{ width: MIN_TOUCH_SIZE }}
    />
  );
}
