import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Icon } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { ProgressRing } from '../../components/ProgressRing.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';

/** One saved check-in, which opens its editor. */
export function CheckInRow({ checkIn, style }) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormat();
  const navigation = useNavigation();
  const { id, score, note, context } = checkIn;
  const mood = t(`mindset.moods.${checkIn.mood}`);
  const time = `${formatRelativeDate(checkIn.date)}, ${formatTime(checkIn.createdAt)}`;
  const contextLabel = context === 'pretournament' ? t('mindset.checkIn.pretournament') : '';
  const summary = t('mindset.checkIn.summary', { score, mood, time });
  return (
    <Touchable
      label={[summary, contextLabel, note].filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('CheckInEditor', { checkInId: id })}
      style={style}
    >
      <Row gap="md">
        <ProgressRing size={48} strokeWidth={4} fraction={score / 10}>
          <Text variant="numberSmall">{score}</Text>
        </ProgressRing>
        <Column gap="none" isFlexible>
          <Row shouldWrap style={{ rowGap: 0 }}>
            <Text variant="strong">{mood}</Text>
            {contextLabel !== '' && <Tag label={contextLabel} />}
          </Row>
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
          {note !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {note}
            </Text>
          )}
        </Column>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </Touchable>
  );
}
