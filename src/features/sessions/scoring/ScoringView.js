import {
  canRecordShot,
  finishScoring,
  hasRecordedShots,
  MAX_DRILL_ATTEMPTS,
  MAX_SESSION_DRILLS,
  parseResultCounts,
  recordShot,
  startScoringDrill,
  undoLastShot,
  updateFormResult,
} from '@baulkline/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useRef, useState } from 'react';

import { Banner } from '../../../components/Banner.js';
import { Screen } from '../../../components/Screen.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { playHaptic } from '../../../services/haptics.js';
import { DrillPicker } from '../picker/DrillPicker.js';
import { useGetResultDrill } from '../useGetResultDrill.js';

import { ResultMenu } from './ResultMenu.js';
import { Scoreboard } from './Scoreboard.js';
import { ScoringActions } from './ScoringActions.js';
import { ScoringHeader } from './ScoringHeader.js';
import { ScoringInstructions } from './ScoringInstructions.js';
import { ShotButtons } from './ShotButtons.js';

// Releasing the lock rejects when it was never granted.
const KEEP_AWAKE_OPTIONS = { suppressDeactivateWarnings: true };

/** Scores one drill, one tap an attempt. Only the instructions scroll; the controls stay fixed. */
export function ScoringView({ draft, updateDraft, updateValues, selectResult }) {
  useKeepAwake(undefined, KEEP_AWAKE_OPTIONS);
  const { t } = useTranslation();
  const getResultDrill = useGetResultDrill();
  const scrollRef = useRef(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { scoringIndex, values } = draft;
  const result = values.results[scoringIndex];
  const counts = parseResultCounts(result);
  const isLastDrill = scoringIndex === values.results.length - 1;

  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [scoringIndex]);

  // The handlers are stable, so that a tap renders the scoreboard and none of the controls.
  const openPicker = useCallback(() => setIsPickerOpen(true), []);
  const openMenu = useCallback(() => setIsMenuOpen(true), []);
  const showForm = useCallback(() => updateDraft(finishScoring), [updateDraft]);
  const showNextDrill = useCallback(
    () => selectResult(scoringIndex + 1),
    [scoringIndex, selectResult],
  );
  const scoreShot = useCallback(
    (isSuccess) => {
      playHaptic(isSuccess ? 'light' : 'heavy');
      updateValues((current) =>
        updateFormResult(current, scoringIndex, (previous) => recordShot(previous, isSuccess)),
      );
    },
    [scoringIndex, updateValues],
  );
  const undoShot = useCallback(() => {
    playHaptic('selection');
    updateValues((current) => updateFormResult(current, scoringIndex, undoLastShot));
  }, [scoringIndex, updateValues]);

  const header = (
    <ScoringHeader
      drillNumber={scoringIndex + 1}
      drillCount={values.results.length}
      timerStartMs={draft.lastActivityMs - draft.elapsedMs}
      hasShots={hasRecordedShots(draft)}
      onOpenMenu={openMenu}
      onFinish={showForm}
    />
  );
  const notice = counts
    ? { message: t('sessions.scoring.attemptLimit', { count: MAX_DRILL_ATTEMPTS }) }
    : {
        message: t('sessions.scoring.invalidTotals'),
        action: { label: t('sessions.scoring.fixTotals'), onPress: showForm },
      };
  const footer = (
    <>
      {counts && <Scoreboard result={result} counts={counts} />}
      {canRecordShot(result) ? <ShotButtons onShot={scoreShot} /> : <Banner {...notice} />}
      <ScoringActions
        canUndo={result.shots.length > 0}
        canAddDrill={values.results.length < MAX_SESSION_DRILLS}
        isLastDrill={isLastDrill}
        onUndo={undoShot}
        onAddDrill={openPicker}
        onNext={isLastDrill ? showForm : showNextDrill}
      />
    </>
  );

  return (
    <>
      <Screen header={header} footer={footer} scrollRef={scrollRef}>
        <ScoringInstructions drill={getResultDrill(result)} />
      </Screen>
      {isMenuOpen && (
        <ResultMenu
          results={values.results}
          selectedIndex={scoringIndex}
          onSelect={selectResult}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {isPickerOpen && (
        <DrillPicker
          results={values.results}
          onSelect={(drill) => updateDraft((current) => startScoringDrill(current, drill))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
