import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { CheckInFields } from './CheckInFields.js';
import { CheckInRow } from './CheckInRow.js';
import { useCheckInDraft } from './useCheckInDraft.js';
import { useCheckIns } from './useCheckIns.js';

/** Today's check-in: the form until one is saved. With `tournamentId` it is a pre-tournament one. */
export function CheckInCard({ tournamentId = null }) {
  const { t } = useTranslation();
  const today = useToday();
  const draft = useCheckInDraft(tournamentId);
  const savedCheckIn = useCheckIns().find(
    (checkIn) => checkIn.date === today && checkIn.tournamentId === tournamentId,
  );

  if (savedCheckIn && !draft.isStarted) {
    return (
      <Card>
        <Row>
          <Icon icon={CircleCheck} size={16} color="success" />
          <Text variant="overline" color="success">
            {t('mindset.checkIn.doneToday')}
          </Text>
        </Row>
        <CheckInRow checkIn={savedCheckIn} />
        <Button
          variant="secondary"
          isCompact
          icon={Plus}
          label={t('mindset.checkIn.repeat')}
          onPress={draft.start}
        />
      </Card>
    );
  }
  return (
    <Card>
      <CheckInFields
        hint={tournamentId ? t('mindset.checkIn.tournamentHint') : t('mindset.checkIn.dailyHint')}
        values={draft.values}
        getError={draft.getError}
        onChange={draft.setValue}
        action={<Button variant="secondary" label={t('common.save')} onPress={draft.save} />}
      />
      {savedCheckIn && (
        <Button variant="link" isCompact label={t('common.discard')} onPress={draft.discard} />
      )}
    </Card>
  );
}
