import { parseBalls, serializeBalls } from '@baulkline/domain';
import Move from 'lucide-react-native/icons/move';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FieldFrame } from '../../components/Field.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { TableDiagram } from '../../components/TableDiagram.js';
import { Text } from '../../components/Text.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { BallEditor } from './editor/BallEditor.js';

/** Edits a record's `balls` string. `catalogLayout`, when given, shows while `value` is null. */
export function DiagramField({ value, catalogLayout, onChange }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const layout = useMemo(
    () => (value === null && catalogLayout ? catalogLayout : { balls: parseBalls(value) }),
    [catalogLayout, value],
  );
  const label = t(layout.balls.length > 0 ? 'drills.form.editDiagram' : 'drills.form.addDiagram');

  function openEditor() {
    Keyboard.dismiss();
    setIsEditing(true);
  }

  function closeEditor(balls) {
    setIsEditing(false);
    // An untouched catalogue diagram keeps its paths, which a `balls` string cannot hold.
    if (serializeBalls(balls) !== serializeBalls(layout.balls)) {
      onChange(serializeBalls(balls));
    }
  }

  return (
    <FieldFrame label={t('drills.form.diagram')}>
      <Card label={label} onPress={openEditor}>
        <TableDiagram layout={layout} />
        <Row justify="center">
          <Icon icon={Move} />
          <Text variant="strong" color="accent">
            {label}
          </Text>
        </Row>
      </Card>
      {catalogLayout && value !== null && (
        <Button
          variant="link"
          label={t('drills.form.restoreDiagram')}
          onPress={() => onChange(null)}
        />
      )}
      {isEditing && <BallEditor initialBalls={layout.balls} onClose={closeEditor} />}
    </FieldFrame>
  );
}
