import { parseResultCounts } from '@baulkline/domain';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Column } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { ResultRow } from './ResultRow.js';
import { useConfirmDiscardDraft } from './useConfirmDiscardDraft.js';
import { useSessionTitle } from './useSessionTitle.js';

/** Shown in place of a new session while `draft` is unfinished. */
export function DraftConflict({ draft, isAddingDrill, onResume, onReplace }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const title = useSessionTitle(draft.plannedSessionId);
  const confirmDiscard = useConfirmDiscardDraft();
  const playedResults = draft.values.results.flatMap((result) => {
    const counts = parseResultCounts(result);
    return counts?.attempts > 0 ? [{ ...result, ...counts }] : [];
  });

  async function replaceDraft() {
    if (await confirmDiscard()) {
      onReplace();
    }
  }

  const footer = (
    <>
      <Button
        label={isAddingDrill ? t('sessions.draft.addToSession') : t('sessions.draft.resumeSession')}
        onPress={onResume}
      />
      <Button variant="secondary" label={t('sessions.draft.replace')} onPress={replaceDraft} />
    </>
  );
  return (
    <Screen title={t('sessions.title')} footer={footer}>
      <Text role="heading" variant="title">
        {t('sessions.draft.conflictTitle')}
      </Text>
      <Text color="textSecondary">{t('sessions.draft.conflictMessage')}</Text>
      <Card>
        <Column gap="none">
          <Text variant="overline" color="warning">
            {formatRelativeDate(draft.values.date)}
          </Text>
          <Text variant="heading">{title}</Text>
        </Column>
        {playedResults.map((result, index) => (
          <ResultRow key={index} result={result} />
        ))}
      </Card>
    </Screen>
  );
}
