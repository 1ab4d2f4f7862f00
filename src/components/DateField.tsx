import { useState } from 'react';
import { useServices } from '@/contexts/services';
import { getCalendarDate } from '@/domain/time';
import { SelectField, type SelectFieldProps } from './SelectField';
import { useDateFormat } from './use-date-format';

type Props = Pick<SelectFieldProps, 'label' | 'error' | 'style'> & {
  /** `date` values are `YYYY-MM-DD`; `dateTime` values are ISO instants. */
  mode: 'date' | 'dateTime';
  value: string;
  onChange(value: string): void;
};

export function DateField({ mode, value, onChange, ...fieldProps }: Props) {
  const { DateTimePicker } = useServices().views;
  const { timeZone, formatDay, formatDayAndTime } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';

  function confirmDate(date: Date) {
    setIsOpen(false);
    onChange(isDate ? getCalendarDate(date, timeZone) : date.toISOString());
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        text={isDate ? formatDay(value) : formatDayAndTime(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={new Date(isDate ? `${value}T12:00:00` : value)}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
