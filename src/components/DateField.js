import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useFormat } from '../i18n/useFormat.js';
import { useTranslation } from '../i18n/useTranslation.js';

import { Button } from './Button.js';
import { DatePicker } from './DatePicker.js';
import { FieldFrame, getInputBoxStyle } from './Field.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Opens a DatePicker in a Sheet. With `isClearable`, `onChange` may receive null. */
export function DateField({
  label,
  value,
  placeholder,
  minDate,
  maxDate,
  isClearable,
  onChange,
  ...frame
}) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ? formatRelativeDate(value) : (placeholder ?? t('common.chooseDate'));

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <FieldFrame label={label} {...frame}>
      <Touchable label={`${label}: ${valueText}`} onPress={openPicker}>
        <Row style={getInputBoxStyle({ error: frame.error })}>
          <Icon icon={Calendar} color="textSecondary" />
          <Text color={value ? 'textPrimary' : 'textSecondary'}>{valueText}</Text>
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <DatePicker value={value} minDate={minDate} maxDate={maxDate} onChange={selectDate} />
          {isClearable && Boolean(value) && (
            <Button
              variant="secondary"
              label={t('common.clearDate')}
              onPress={() => selectDate(null)}
            />
          )}
        </Sheet>
      )}
    </FieldFrame>
  );
}
