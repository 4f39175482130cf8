import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Layout.js';
import { TableDiagram } from '../../../components/TableDiagram.js';
import { Text } from '../../../components/Text.js';

export const DrillInstructions = memo(function DrillInstructions({ drill }) {
  const { t } = useTranslation();
  const { name, layout, description, success } = drill;
  return (
    <>
      <Text role="heading" variant="title">
        {name}
      </Text>
      {layout && (
        <TableDiagram layout={layout} description={t('sessions.scoring.diagram', { name })} />
      )}
      <Text color="textSecondary">{description || t('sessions.scoring.noInstructions')}</Text>
      {Boolean(success) && (
        <Row
          accessible
          role="note"
          aria-label={`${t('sessions.scoring.successRule')}: ${success}`}
          align="flex-start"
        >
          <Icon icon={CircleCheck} color="success" />
          <Text variant="label">{success}</Text>
        </Row>
      )}
    </>
  );
});
