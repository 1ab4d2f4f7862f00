import NativePicker from '@expo/ui/community/datetime-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useColors, useSettings } from '@/contexts/settings';
import type { DateTimePickerProps } from '@/services';

// Both locales use a 24-hour clock and start the week on Monday.
const LOCALES = { es: 'es-ES', en: 'en-GB' };

function useAppearanceProps() {
  const { language, colorScheme } = useSettings();
  return { locale: LOCALES[language], themeVariant: colorScheme, accentColor: useColors().info };
}

function IosPicker({ mode, title, value, onConfirm, onCancel }: DateTimePickerProps) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(value);
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <NativePicker
        {...useAppearanceProps()}
        mode={mode === 'date' ? 'date' : 'datetime'}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        onValueChange={(_event, date) => setSelection(date)}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selection)} />
    </Sheet>
  );
}

/** Android has no combined picker, so a time dialog follows the date dialog. */
function AndroidPicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  const { t } = useTranslation();
  const [day, setDay] = useState<Date>();
  const isLastDialog = mode === 'date' || day !== undefined;

  function acceptValue(date: Date) {
    if (!isLastDialog) return setDay(date);
    const result = new Date(day ?? date);
    result.setHours(date.getHours(), date.getMinutes(), 0, 0);
    onConfirm(result);
  }

  return (
    <NativePicker
      {...useAppearanceProps()}
      key={day ? 'time' : 'date'}
      mode={day ? 'time' : 'date'}
      value={day ?? value}
      is24Hour
      positiveButton={{ label: t(isLastDialog ? 'common.done' : 'common.next') }}
      negativeButton={{ label: t('common.cancel') }}
      onValueChange={(_event, date) => acceptValue(date)}
      onDismiss={onCancel}
      style={{ position: 'absolute' }}
    />
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
