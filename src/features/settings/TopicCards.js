import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useTranslation } from '../../i18n/useTranslation.js';

/** One card for each entry of `iconsByTopic`, with the strings at `<keyPrefix>.<topic>`. */
export function TopicCards({ keyPrefix, iconsByTopic }) {
  const { t } = useTranslation();
  return Object.entries(iconsByTopic).map(([topic, icon]) => (
    <Card key={topic}>
      <Row gap="md" shouldWrap>
        <Icon icon={icon} />
        <Text role="heading" variant="heading">
          {t(`${keyPrefix}.${topic}.title`)}
        </Text>
      </Row>
      <Text color="textSecondary">{t(`${keyPrefix}.${topic}.text`)}</Text>
    </Card>
  ));
}
