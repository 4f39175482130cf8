import { toCalendarDate } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow.js';
import { Tag } from '../../components/Tag.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { TOPIC_ICONS } from './topicIcons.js';
import { useSendingMessageId } from './useReplyStreams.js';

export function ThreadRow({ thread: { id, title, topic, updatedAt, hasUnsentMessage } }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const navigation = useNavigation();
  const isSending = useSendingMessageId(id) !== null;
  const status = isSending ? t('coach.typing') : formatRelativeDate(toCalendarDate(updatedAt));
  const hasFailed = hasUnsentMessage && !isSending;
  return (
    <ListRow
      icon={TOPIC_ICONS[topic]}
      title={title}
      subtitle={`${t(`coach.topics.${topic}`)} · ${status}`}
      trailing={hasFailed ? <Tag color="danger" label={t('coach.notSent')} /> : undefined}
      onPress={() => navigation.navigate('Conversation', { thread: { id, title, topic } })}
    />
  );
}
