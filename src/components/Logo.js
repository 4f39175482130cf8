import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useTranslation } from '../i18n/useTranslation.js';
import { createBrandMarkSvg } from '../theme/brandMark.js';
import { fonts } from '../theme/tokens.js';

import { Column } from './Layout.js';
import { Text } from './Text.js';

const BRAND_MARK_SVG = createBrandMarkSvg();

export function Logo() {
  const { t } = useTranslation();
  return (
    <Column gap="xs" align="center">
      <SvgXml xml={BRAND_MARK_SVG} width={120} height={72} />
      <Text role="heading" variant="display" style={styles.wordmark}>
        Baulk
        <Text variant="display" color="accent" style={styles.wordmark}>
          line
        </Text>
      </Text>
      <Text variant="overline" color="textSecondary" isCentered style={styles.tagline}>
        {t('common.tagline')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  wordmark: { fontFamily: fonts.wordmark, fontSize: 36, lineHeight: 46, textTransform: 'none' },
  tagline: { letterSpacing: 2.5 },
});
