import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useUnfolded } from './use-unfolded';

type Props = { title: string; hasValues: boolean; children: ReactNode };

/** A card of rarely used fields, which is one row until it is tapped or has a value. */
export function FoldedFields({ title, hasValues, children }: Props) {
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useUnfolded(hasValues);
  return (
    <Card>
      {isUnfolded ? (
        children
      ) : (
        <Row title={title} value={t('common.none')} onPress={() => setIsUnfolded(true)} />
      )}
    </Card>
  );
}
