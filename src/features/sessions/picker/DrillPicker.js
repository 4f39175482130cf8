import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { useIsMotionReduced } from '../../../hooks/useIsMotionReduced.js';

import { DrillSearch } from './DrillSearch.js';
import { NewDrillForm } from './NewDrillForm.js';

/** Covers the logger while a drill is chosen or created. `results` are the session's so far. */
export function DrillPicker({ results, onSelect, onClose }) {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  const [filters, setFilters] = useState({ query: '', category: null, level: null });
  const [isCreating, setIsCreating] = useState(false);
  const showSearch = () => setIsCreating(false);

  function selectDrill(drill) {
    onSelect(drill);
    onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('sessions.addDrill')}
      animationType={isMotionReduced ? 'none' : 'slide'}
      onRequestClose={isCreating ? showSearch : onClose}
    >
      {isCreating ? (
        <NewDrillForm
          initialValues={{ name: filters.query.trim(), category: filters.category }}
          onCreate={selectDrill}
          onBack={showSearch}
        />
      ) : (
        <DrillSearch
          filters={filters}
          addedDrillIds={results.map((result) => result.drillId)}
          onChangeFilters={(changes) => setFilters({ ...filters, ...changes })}
          onSelect={selectDrill}
          onCreate={() => setIsCreating(true)}
          onClose={onClose}
        />
      )}
    </Modal>
  );
}
