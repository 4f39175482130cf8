import { useState } from 'react';

import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { CheckInCard } from './CheckInCard.js';
import { Checklist } from './Checklist.js';
import { PreShotRoutine } from './PreShotRoutine.js';

const SECTIONS = ['checklist', 'routine', 'checkIn'];

/** Shows one section at a time. Typed text is kept in local values, so switching loses nothing. */
export function PreparationSections({ tournamentId }) {
  const { t } = useTranslation();
  const [section, setSection] = useState('checklist');
  return (
    <>
      <SegmentedControl
        label={t('mindset.preparation.title')}
        options={SECTIONS.map((value) => ({ value, label: t(`mindset.preparation.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'checklist' && <Checklist tournamentId={tournamentId} />}
      {section === 'routine' && <PreShotRoutine />}
      {section === 'checkIn' && <CheckInCard tournamentId={tournamentId} />}
    </>
  );
}
