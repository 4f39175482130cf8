import {
  MAX_IMPORT_ROWS,
  OPTIONAL_IMPORT_COLUMNS,
  REQUIRED_IMPORT_COLUMNS,
} from '@baulkline/domain';
import * as Clipboard from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';

import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Column, Row } from '../../../components/Layout.js';
import { Tag } from '../../../components/Tag.js';
import { Text } from '../../../components/Text.js';
import { useToast } from '../../../components/ToastProvider.js';
import { useToastAction } from '../../../components/useToastAction.js';
import { useTranslation } from '../../../i18n/useTranslation.js';

function HeaderList({ title, headers, color }) {
  return (
    <Column gap="sm">
      <Text variant="overline" color="textSecondary">
        {title}
      </Text>
      <Row gap="xs" shouldWrap>
        {headers.map((header) => (
          <Tag key={header} label={header} color={color} />
        ))}
      </Row>
    </Column>
  );
}

export function ImportFormatCard() {
  const { t } = useTranslation();
  const showToast = useToast();
  const getHeader = (column) => t(`listings.columns.${column}`);
  const requiredHeaders = REQUIRED_IMPORT_COLUMNS.map(getHeader);
  const optionalHeaders = OPTIONAL_IMPORT_COLUMNS.map(getHeader);
  const copyHeaders = useToastAction(async () => {
    await Clipboard.setStringAsync([...requiredHeaders, ...optionalHeaders].join('\t'));
    showToast({ message: t('listings.import.headersCopied') });
  });
  return (
    <Card>
      <HeaderList title={t('listings.import.required')} headers={requiredHeaders} />
      <HeaderList
        title={t('listings.import.optional')}
        headers={optionalHeaders}
        color="textSecondary"
      />
      <Text variant="caption" color="textSecondary">
        {t('listings.import.rules', { limit: MAX_IMPORT_ROWS })}
      </Text>
      <Button
        variant="link"
        icon={Copy}
        isCompact
        label={t('listings.import.copyHeaders')}
        onPress={copyHeaders.run}
      />
    </Card>
  );
}
