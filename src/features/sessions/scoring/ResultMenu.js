import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Button } from '../../../components/Button.js';
import { Icon } from '../../../components/Icon.js';
import { Sheet } from '../../../components/Sheet.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { DrillRow } from '../../drills/DrillRow.js';
import { useGetResultDrill } from '../useGetResultDrill.js';

/** Lists the session's drills with their scores, to switch to one of them. */
export function ResultMenu({ results, selectedIndex, onSelect, onClose }) {
  const { t } = useTranslation();
  const getResultDrill = useGetResultDrill();

  function selectIndex(index) {
    onSelect(index);
    onClose();
  }

  return (
    <Sheet
      title={t('sessions.scoring.chooseDrill')}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onClose} />}
      onClose={onClose}
    >
      <View role="radiogroup">
        {results.map((result, index) => (
          <DrillRow
            key={result.drillId}
            role="radio"
            aria-checked={index === selectedIndex}
            drill={getResultDrill(result)}
            subtitle={t('sessions.score', {
              successes: result.successes,
              attempts: result.attempts,
            })}
            trailing={index === selectedIndex && <Icon icon={Check} />}
            onPress={() => selectIndex(index)}
          />
        ))}
      </View>
    </Sheet>
  );
}
