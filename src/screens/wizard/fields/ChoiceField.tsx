import { useState } from 'react';
import { ChoiceSheet, type Choice } from '@/components/ChoiceSheet';
import { SelectField, type SelectFieldProps } from '@/components/SelectField';

type Props<Value> = Pick<SelectFieldProps, 'label' | 'error' | 'style'> & {
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
};

export function ChoiceField<Value extends string>({
  choices,
  value,
  onChange,
  ...fieldProps
}: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        text={choices.find((choice) => choice.value === value)?.title}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        title={fieldProps.label}
        isOpen={isOpen}
        choices={choices}
        value={value ?? undefined}
        onChoose={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
