import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { spacing } from '../../../theme/tokens.js';

/** The `errors` of one pasted row, from `parseTournamentRows`. */
export function RowErrorCard({ row, errors }) {
  const { t } = useTranslation();
  return (
    <Card accessible style={{ gap: spacing.sm }}>
      <Row>
        <Icon icon={CircleAlert} size={18} color="danger" />
        <Text variant="strong" color="danger">
          {t('listings.import.row', { row })}
        </Text>
      </Row>
      {errors.map(({ column, reason, value, limit, firstRow }, index) => (
        <Text key={index} variant="label" color="textSecondary" numberOfLines={8}>
          {column !== null && <Text variant="label">{t(`listings.columns.${column}`)}: </Text>}
          {t(`listings.import.errors.${reason}`, { value, limit, firstRow })}
        </Text>
      ))}
    </Card>
  );
}
