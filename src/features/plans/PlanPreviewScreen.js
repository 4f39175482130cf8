import { getPlanDayDate } from '@baulkline/domain';
import { FlashList } from '@shopify/flash-list';
import Flag from 'lucide-react-native/icons/flag';

import { Banner, OfflineBanner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { listContentStyle, Screen } from '../../components/Screen.js';
import { useToast } from '../../components/ToastProvider.js';
import { useDiscardGuard } from '../../components/useDiscardGuard.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useFailureMessage } from '../../i18n/useFailureMessage.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { playHaptic } from '../../services/haptics.js';

import { PlanSummaryCard } from './PlanSummaryCard.js';
import { PreviewSessionCard } from './PreviewSessionCard.js';
import { usePlanDraft } from './usePlanDraft.js';
import { useReportPlan } from './useReportPlan.js';
import { useSavePlan } from './useSavePlan.js';

const getSessionKey = ({ dayIndex }) => String(dayIndex);

export function PlanPreviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage('plans');
  const showToast = useToast();
  const isOnline = useIsOnline();
  const reportPlan = useReportPlan();
  const savePlan = useSavePlan();
  const { draft, swapSession, removeSession } = usePlanDraft(route.params.plan);
  const allowLeaving = useDiscardGuard(true, {
    title: t('plans.preview.discardTitle'),
    message: t('plans.preview.discardMessage'),
    cancelLabel: t('plans.preview.keep'),
  });

  const save = useAsyncAction(async () => {
    // This closes the Undo of a removal, which would change the draft during the save.
    showToast(null);
    if (await savePlan(draft)) {
      playHaptic('success');
      showToast({ message: t('plans.preview.saved') });
      allowLeaving();
      navigation.popTo('Home', { screen: 'Plans' });
      navigation.navigate('PlanDetail', { planId: draft.id });
    }
  });

  const footer = (
    <>
      <OfflineBanner message={t('plans.preview.offline')} />
      {isOnline && save.error && <Banner color="danger" message={getFailureMessage(save.error)} />}
      <Button
        label={t('plans.preview.save')}
        isDisabled={!isOnline}
        isLoading={save.isPending}
        onPress={save.run}
      />
    </>
  );
  return (
    <Screen
      title={t('plans.preview.title')}
      headerTrailing={
        <IconButton
          icon={Flag}
          label={t('ai.report')}
          size={20}
          onPress={() => reportPlan(draft)}
        />
      }
      footer={footer}
      isScrollable={false}
    >
      <FlashList
        data={draft.sessions}
        keyExtractor={getSessionKey}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={<PlanSummaryCard plan={draft} />}
        renderItem={({ item }) => (
          <PreviewSessionCard
            date={getPlanDayDate(draft.startDate, item.dayIndex)}
            session={item}
            isRemovable={draft.sessions.length > 1}
            isLocked={save.isPending}
            onSwap={swapSession}
            onRemove={removeSession}
          />
        )}
      />
    </Screen>
  );
}
