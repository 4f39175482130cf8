import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useDialog } from '../../components/DialogProvider.js';
import { useToast } from '../../components/ToastProvider.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { assertNotFinished } from './assertNotFinished.js';
import { useConfirmRemoval } from './useConfirmRemoval.js';
import { useListingWrites } from './useListings.js';

const ACTION_NAMES_BY_STATUS = {
  draft: ['publish', 'edit', 'duplicate', 'delete'],
  published: ['view', 'edit', 'duplicate', 'withdraw'],
  withdrawn: ['republish', 'edit', 'duplicate'],
};

/** Returns `{ openMenu, isPending }` for the actions that the status of `listing` allows. */
export function useListingMenu(listing) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const confirmRemoval = useConfirmRemoval();
  const showToast = useToast();
  const { updateListings, deleteDraft } = useListingWrites();
  const { id, name } = listing;

  const { run, isPending } = useToastAction(async (write, toastKey) => {
    await write();
    showToast({ message: t(`listings.toasts.${toastKey}`) });
  }, 'listings');

  function publishListing() {
    assertNotFinished(listing);
    return updateListings([id], { status: 'published' });
  }

  async function withdrawListing() {
    if (await confirmRemoval('withdraw', listing)) {
      await run(() => updateListings([id], { status: 'withdrawn' }), 'withdrawn');
    }
  }

  async function deleteListing() {
    if (await confirmRemoval('delete', listing)) {
      await run(() => deleteDraft(id), 'deleted');
    }
  }

  const publish = { icon: Send, perform: () => run(publishListing, 'published') };
  const actions = {
    publish,
    republish: publish,
    view: {
      icon: Eye,
      perform: () => navigation.navigate('TournamentDetail', { tournamentId: id }),
    },
    edit: { icon: Pencil, perform: () => navigation.navigate('ListingForm', { listing }) },
    duplicate: {
      icon: Copy,
      perform: () => navigation.navigate('ListingForm', { template: listing }),
    },
    withdraw: { icon: EyeOff, isDestructive: true, perform: withdrawListing },
    delete: { icon: Trash2, isDestructive: true, perform: deleteListing },
  };

  async function openMenu() {
    const actionName = await dialog.chooseAction({
      title: name,
      actions: ACTION_NAMES_BY_STATUS[listing.status].map((value) => {
        const { icon, isDestructive } = actions[value];
        return { value, icon, isDestructive, label: t(`listings.actions.${value}`) };
      }),
    });
    await actions[actionName]?.perform();
  }

  return { openMenu, isPending };
}
