import { parseCoachReply } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { DrillRow } from '../drills/DrillRow.js';
import { useGetDrill } from '../drills/useDrills.js';

function Paragraph({ spans }) {
  return (
    <Text style={styles.text}>
      {spans.map(({ text, isBold }, index) =>
        isBold ? (
          <Text key={index} variant="strong" style={styles.text}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

function ListItem({ marker, spans }) {
  return (
    <Row align="flex-start">
      <Text variant="strong" color="accent" style={[styles.text, styles.marker]}>
        {marker}
      </Text>
      <Paragraph spans={spans} />
    </Row>
  );
}

function DrillCard({ drillId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drill = useGetDrill()(drillId);
  return (
    <Card isList>
      <DrillRow
        drill={drill}
        subtitle={`${t(`common.categories.${drill.category}`)} · ${t(`common.levels.${drill.level}`)}`}
        onPress={() => navigation.navigate('DrillDetail', { drillId })}
      />
    </Card>
  );
}

const BLOCK_COMPONENTS = { paragraph: Paragraph, listItem: ListItem, drill: DrillCard };

export function ReplyBlocks({ text, isPartial }) {
  return parseCoachReply(text, { isPartial }).map(({ type, ...props }, index) => {
    const Block = BLOCK_COMPONENTS[type];
    return <Block key={index} {...props} />;
  });
}

const styles = StyleSheet.create({
  text: { fontSize: 16, lineHeight: 24 },
  marker: { minWidth: 16, flexShrink: 0 },
});
