import { DAILY_AI_LIMITS, toCalendarDate } from '@baulkline/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { Banner } from '../../components/Banner.js';
import { Text } from '../../components/Text.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { useMessageAllowance } from './useMessageAllowance.js';

const LOW_REMAINING_COUNT = 5;

function DailyLimitNotice({ resetsAt }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const today = useToday();
  const time = formatTime(resetsAt);
  // After travel between time zones, one day can end at another hour than midnight.
  const day = toCalendarDate(resetsAt) === today ? 'today' : 'tomorrow';
  const resetKey = time === '00:00' ? 'midnight' : day;
  const message = t(`coach.dailyLimit.${resetKey}`, { limit: DAILY_AI_LIMITS.count, time });
  return <Banner icon={Hourglass} message={message} />;
}

/** The messages left today, or the daily limit notice. */
export function MessageAllowance() {
  const { t } = useTranslation();
  const allowance = useMessageAllowance();
  if (allowance?.remainingCount <= 0) {
    return <DailyLimitNotice resetsAt={allowance.resetsAt} />;
  }
  const limit = DAILY_AI_LIMITS.count;
  const isLow = allowance?.remainingCount <= LOW_REMAINING_COUNT;
  return (
    <Text variant="caption" color={isLow ? 'warning' : 'textSecondary'} isCentered>
      {allowance
        ? t('coach.messagesLeft', { remainingCount: allowance.remainingCount, limit })
        : t('coach.messagesPerDay', { limit })}
    </Text>
  );
}
