import { Banner, OfflineBanner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { FieldError } from '../../../components/FieldError.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { SectionedList } from '../../../components/SectionedList.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useFailureMessage } from '../../../i18n/useFailureMessage.js';
import { useTranslation } from '../../../i18n/useTranslation.js';

import { DraftPreviewCard } from './DraftPreviewCard.js';
import { RowErrorCard } from './RowErrorCard.js';
import { useListingImport } from './useListingImport.js';

function listSections(t, { errors, newDrafts, listedDrafts }) {
  const invalidRows = [...new Set(errors.map((error) => error.row))].map((row) => ({
    id: `row-${row}`,
    row,
  }));
  const renderErrors = ({ row }) => (
    <RowErrorCard row={row} errors={errors.filter((error) => error.row === row)} />
  );
  const renderDraft = (draft) => <DraftPreviewCard draft={draft} />;
  const createSection = (name, items, renderItem) => ({
    title: t(`listings.import.${name}`, { total: items.length }),
    type: name,
    items,
    renderItem,
  });
  return [
    createSection('invalidRows', invalidRows, renderErrors),
    createSection('newRows', newDrafts, renderDraft),
    createSection('listedRows', listedDrafts, renderDraft),
  ];
}

/** Calls `onSaved({ count, hasErrors })` once the valid, new rows of `text` are drafts. */
export function ImportPreview({ text, onEdit, onSaved }) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage('listings');
  const listingImport = useListingImport(text);
  const { newDrafts, errors, ignoredHeaders, saveDrafts } = listingImport;
  const hasErrors = errors.length > 0;
  const save = useAsyncAction(async () => onSaved({ count: await saveDrafts(), hasErrors }));

  const notices = (
    <>
      <OfflineBanner message={t('listings.offline')} />
      {ignoredHeaders.length > 0 && (
        <Banner
          message={t('listings.import.ignoredHeaders', { headers: ignoredHeaders.join(', ') })}
        />
      )}
      {newDrafts.length === 0 && !hasErrors && (
        <Banner color="accent" message={t('listings.import.nothingNew')} />
      )}
    </>
  );
  const footer =
    newDrafts.length > 0 ? (
      <>
        <FieldError message={getFailureMessage(save.error)} />
        <Button
          label={t('listings.import.saveDrafts', { count: newDrafts.length })}
          isLoading={save.isPending}
          onPress={save.run}
        />
      </>
    ) : (
      <Button label={t('listings.import.editRows')} onPress={onEdit} />
    );

  return (
    <Screen
      header={<ScreenHeader title={t('listings.import.previewTitle')} onBack={onEdit} />}
      isScrollable={false}
      footer={footer}
    >
      <SectionedList sections={listSections(t, listingImport)} header={notices} />
    </Screen>
  );
}
