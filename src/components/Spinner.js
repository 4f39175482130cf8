import { ActivityIndicator } from 'react-native';

import { useTranslation } from '../i18n/useTranslation.js';
import { colors, MIN_TOUCH_SIZE } from '../theme/tokens.js';

/** As wide as an IconButton, which it can replace while that button's action runs. */
export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors.accent}
      style={{ minWidth: MIN_TOUCH_SIZE }}
    />
  );
}
