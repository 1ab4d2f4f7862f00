import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { HazardDiamonds } from '@/components/hazard/HazardDiamond';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useLanguage } from '@/contexts/settings';
import type { AdrSelection } from '@/domain/adr/selection';
import { getDisplayText, type AdrVariant } from '@/domain/adr/table';
import { joinParts } from '@/domain/text';
import { useVariantFacts } from './use-variant-facts';

type VariantChoicesProps = { variants: AdrVariant[]; onChoose(variant: AdrVariant): void };

/** Each row leads with what tells its variant from the others. */
export function VariantChoices({ variants, onChoose }: VariantChoicesProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatFacts = useVariantFacts();

  const formatNames = ({ names }: AdrVariant) =>
    names.map((name) => getDisplayText(name, language)).join(' / ');
  const formatGroup = ({ packingGroup }: AdrVariant) =>
    packingGroup && t('dangerousGoods.packingGroup', { packingGroup });
  const formatProvision = ({ specialProvision640: letter }: AdrVariant) =>
    letter && t('dangerousGoods.specialProvision640', { letter });
  const formatLabels = ({ labels }: AdrVariant) =>
    t('dangerousGoods.labels', { count: labels.length, labels: labels.join(' + ') });
  const formatCode = ({ classificationCode: code }: AdrVariant) =>
    t('dangerousGoods.classificationCode', { code });
  const isDistinctive = (format: (variant: AdrVariant) => string) =>
    new Set(variants.map(format)).size > 1;

  const hasDifferentNames = isDistinctive(formatNames);
  const distinctions = [formatGroup, formatLabels, formatProvision].filter(isDistinctive);
  const hasDifferentTexts = hasDifferentNames || isDistinctive(({ description }) => description.en);
  if (distinctions.length === 0 && !hasDifferentTexts) distinctions.push(formatCode);

  return (
    <Card>
      {variants.map((variant, index) => (
        <Row
          key={index}
          leading={<HazardDiamonds labels={variant.labels} size={44} />}
          title={joinParts(distinctions.map((format) => format(variant)))}
          subtitle={joinParts([
            formatFacts(
              distinctions.includes(formatGroup) ? { ...variant, packingGroup: '' } : variant,
            ),
            /\d/.test(variant.transportCategory) &&
              t('dangerousGoods.category', { category: variant.transportCategory }),
          ])}
          isStrong
          onPress={() => onChoose(variant)}
        >
          {hasDifferentNames && <Text>{formatNames(variant)}</Text>}
          {variant.description.en ? (
            <Text>{upperFirst(getDisplayText(variant.description, language))}</Text>
          ) : null}
        </Row>
      ))}
    </Card>
  );
}

type NameChoicesProps = { selections: AdrSelection[]; onChoose(selection: AdrSelection): void };

export function NameChoices({ selections, onChoose }: NameChoicesProps) {
  const language = useLanguage();
  return (
    <Card>
      {selections.map((selection) => (
        <Row
          key={selection.name.en}
          title={getDisplayText(selection.name, language)}
          subtitle={language === 'en' ? selection.name.es : undefined}
          isStrong
          onPress={() => onChoose(selection)}
        />
      ))}
    </Card>
  );
}
