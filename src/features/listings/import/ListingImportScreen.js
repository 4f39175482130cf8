import * as Clipboard from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';

import { Button } from '../../../components/Button.js';
import { Field } from '../../../components/Field.js';
import { Screen } from '../../../components/Screen.js';
import { Text } from '../../../components/Text.js';
import { useToast } from '../../../components/ToastProvider.js';
import { useDiscardGuard } from '../../../components/useDiscardGuard.js';
import { useToastAction } from '../../../components/useToastAction.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { playHaptic } from '../../../services/haptics.js';

import { ImportFormatCard } from './ImportFormatCard.js';
import { ImportPreview } from './ImportPreview.js';

const INPUT_STYLE = { height: 150, fontSize: 14 };

export function ListingImportScreen({ navigation }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [text, setText] = useState('');
  const [isPreviewing, setIsPreviewing] = useState(false);
  const hasText = text.trim() !== '';
  const closePreview = () => setIsPreviewing(false);
  const allowLeaving = useDiscardGuard(hasText, { onBack: isPreviewing ? closePreview : null });

  const pasteRows = useToastAction(async () => {
    const clipboardText = await Clipboard.getStringAsync();
    if (clipboardText.trim() === '') {
      showToast({ message: t('listings.import.emptyClipboard'), isError: true });
    } else {
      setText(clipboardText);
    }
  });

  function clearRows() {
    setText('');
    const undo = { label: t('common.undo'), onPress: () => setText(text) };
    showToast({ message: t('listings.import.cleared'), action: undo });
  }

  function finishImport({ count, hasErrors }) {
    playHaptic('success');
    showToast({
      message: count > 0 ? t('listings.import.saved', { count }) : t('listings.import.nothingNew'),
    });
    // Rows with errors were not saved, so the screen keeps them for fixing.
    if (!hasErrors) {
      allowLeaving();
      navigation.popTo('MyListings', { status: 'draft' });
    }
  }

  if (isPreviewing) {
    return <ImportPreview text={text} onEdit={closePreview} onSaved={finishImport} />;
  }
  const footer = (
    <Button
      label={t('listings.import.preview')}
      isDisabled={!hasText}
      onPress={() => setIsPreviewing(true)}
    />
  );
  return (
    <Screen title={t('listings.pasteRows')} footer={footer}>
      <Text color="textSecondary">{t('listings.import.intro')}</Text>
      <Field
        label={t('listings.import.rows')}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        inputStyle={INPUT_STYLE}
        value={text}
        onChangeText={setText}
      />
      {hasText ? (
        <Button variant="secondary" label={t('listings.import.clear')} onPress={clearRows} />
      ) : (
        <Button
          variant="secondary"
          icon={ClipboardPaste}
          label={t('listings.import.pasteFromClipboard')}
          onPress={pasteRows.run}
        />
      )}
      <ImportFormatCard />
    </Screen>
  );
}
