import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useDialog } from '../../components/DialogProvider.js';
import { IconButton } from '../../components/IconButton.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { useLibraryActions } from './useLibraryActions.js';

/** Deletes a player's own `drill` after a confirmation, and leaves its screen. */
export function DeleteDrillButton({ drill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const { removeDrill } = useLibraryActions();

  async function confirmDeletion() {
    const isConfirmed = await dialog.confirm({
      title: t('drills.deleteTitle'),
      message: t('drills.deleteMessage', { name: drill.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      removeDrill(drill);
    }
  }

  return <IconButton icon={Trash2} label={t('drills.deleteDrill')} onPress={confirmDeletion} />;
}
