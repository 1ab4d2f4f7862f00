import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { Row } from '@/components/Row';
import type { TownCandidate } from '@/domain/draft/postal-code';

type Props = { town: TownCandidate; value: string; onChange(postalCode: string): void };

/** Says that a town has several postal codes, and offers them. */
export function PostalCodeChoice({ town, value, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const codes = [town.postalCode, ...town.otherPostalCodes];
  return (
    <>
      <Row
        subtitle={t('postal.severalCodes', { town: town.town })}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        title={t('postal.postalCode')}
        isOpen={isOpen}
        choices={codes.map((code) => ({ value: code, title: code }))}
        value={value}
        onChoose={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
