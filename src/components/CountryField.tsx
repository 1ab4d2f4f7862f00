import memoize from 'lodash/memoize';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/contexts/settings';
import { getCountryName, listCountryCodes } from '@/domain/countries';
import type { Language } from '@/domain/types';
import { ChoiceSheet } from './ChoiceSheet';
import { SelectField, type SelectFieldProps } from './SelectField';

const getCountryChoices = memoize((language: Language) =>
  listCountryCodes(language).map((code) => ({
    value: code,
    title: getCountryName(code, language),
  })),
);

type Props = Pick<SelectFieldProps, 'error' | 'style'> & {
  value: string;
  onChange(countryCode: string): void;
};

export function CountryField({ value, onChange, ...fieldProps }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        label={t('common.country')}
        text={getCountryName(value, language)}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        title={t('common.country')}
        isOpen={isOpen}
        choices={getCountryChoices(language)}
        value={value}
        onChoose={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
