import { format, isValid, parse } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useColors } from '@/contexts/settings';
import type { DateTimePickerProps } from '@/services';
import { radius, sizes, spacing, typography } from '@/theme';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  dateTime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

/** The browser's own date input, in a sheet. */
export function DateTimePicker({ mode, title, value, onConfirm, onCancel }: DateTimePickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { type, pattern } = INPUTS[mode];
  const [text, setText] = useState(() => format(value, pattern));
  const date = parse(text, pattern, value);
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <input
        type={type}
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          fontFamily: typography.heading.fontFamily,
          fontSize: typography.heading.fontSize,
          height: sizes.button,
          paddingInline: spacing.lg,
          border: 0,
          borderRadius: radius.inset,
          color: colors.text,
          backgroundColor: colors.surface,
        }}
      />
      <Button
        label={t('common.done')}
        isDisabled={!isValid(date)}
        onPress={() => onConfirm(date)}
      />
    </Sheet>
  );
}
