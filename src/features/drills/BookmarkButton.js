import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';

import { IconButton } from '../../components/IconButton.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { useLibraryActions } from './useLibraryActions.js';

/** Saves a catalogue `drill` to the library, or removes it. */
export function BookmarkButton({ drill }) {
  const { t } = useTranslation();
  const { addDrill, removeDrill } = useLibraryActions();
  const isSaved = drill.record !== null;
  return (
    <IconButton
      icon={isSaved ? BookmarkCheck : BookmarkPlus}
      color={isSaved ? 'accent' : 'textSecondary'}
      isFilled={isSaved}
      label={t(isSaved ? 'drills.removeNamed' : 'drills.saveNamed', { name: drill.name })}
      onPress={() => (isSaved ? removeDrill(drill) : addDrill(drill))}
    />
  );
}
