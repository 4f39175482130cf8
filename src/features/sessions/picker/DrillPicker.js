import { useState } from 'react';

import { WindowModal } from '../../../components/WindowModal.js';
import { useTranslation } from '../../../i18n/useTranslation.js';

import { DrillSearch } from './DrillSearch.js';
import { NewDrillForm } from './NewDrillForm.js';

/** Covers the logger while a drill is chosen or created. `results` are the session's so far. */
export function DrillPicker({ results, onSelect, onClose }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState({ query: '', category: null, level: null });
  const [isCreating, setIsCreating] = useState(false);
  const showSearch = () => setIsCreating(false);

  function selectDrill(drill) {
    onSelect(drill);
    onClose();
  }

  return (
    <WindowModal
      label={t('sessions.addDrill')}
      animationType="slide"
      onClose={isCreating ? showSearch : onClose}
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
    </WindowModal>
  );
}
