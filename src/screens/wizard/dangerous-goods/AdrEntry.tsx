import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, type BannerProps } from '@/components/Banner';
import { FieldError } from '@/components/FieldError';
import { HazardDiamonds } from '@/components/hazard/HazardDiamond';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/use-large-text';
import { useLanguage } from '@/contexts/settings';
import { changeUnNumber, listSelections, matchEntry } from '@/domain/adr/selection';
import { getDisplayText, type AdrTable, type AdrVariant } from '@/domain/adr/table';
import { joinParts } from '@/domain/text';
import { spacing } from '@/theme';
import { AdrEntryForm, type GoodsLineProps } from './AdrEntryForm';
import { Inset } from './Inset';
import { useVariantFacts } from './use-variant-facts';

function Notice({ error, ...bannerProps }: BannerProps & { error?: string }) {
  return (
    <View style={styles.notice}>
      <Banner {...bannerProps} />
      <FieldError message={error} />
    </View>
  );
}

type Props = GoodsLineProps & { table: AdrTable; variants: AdrVariant[]; onChooseEntry(): void };

/** What the table says about a well-formed UN number, and the form that follows from it. */
export function AdrEntry({ table, variants, onChooseEntry, ...lineProps }: Props) {
  const { line, errors, onChange } = lineProps;
  const { t } = useTranslation();
  const language = useLanguage();
  const formatFacts = useVariantFacts();
  const hasLargeText = useHasLargeText();
  const selections = listSelections(variants);
  const [firstSelection] = selections;

  if (!firstSelection) {
    return (
      <>
        <Notice
          tone="warning"
          title={t('dangerousGoods.unknown.title')}
          message={t(`dangerousGoods.unknown.${table.isBundled ? 'bundledMessage' : 'message'}`)}
        />
        <AdrEntryForm {...lineProps} />
      </>
    );
  }

  const { status, selections: matches, needsChemicalName } = matchEntry(line.adr, variants);
  const [selection] = matches;
  const name = getDisplayText((selection ?? firstSelection).name, language);
  const isNotSubject = status === 'notSubject';

  if (isNotSubject || status === 'prohibited') {
    const verdict = isNotSubject ? 'notSubject' : 'prohibited';
    return (
      <Notice
        tone={isNotSubject ? 'info' : 'error'}
        icon={isNotSubject ? undefined : 'ban'}
        title={t(`dangerousGoods.${verdict}.title`)}
        message={t(`dangerousGoods.${verdict}.message`, { name })}
        action={
          isNotSubject
            ? {
                label: t('dangerousGoods.notSubject.action'),
                onPress: () => onChange(changeUnNumber(line, '', table)),
              }
            : undefined
        }
        error={errors['adr.entry'] && t(`dangerousGoods.${verdict}.error`)}
      />
    );
  }

  if (status === 'variantRequired') {
    const subject = variants.length > 1 ? 'variant' : 'name';
    return (
      <Notice
        tone="warning"
        icon="list"
        title={t(`dangerousGoods.choice.${subject}Count`, {
          count: subject === 'variant' ? variants.length : selections.length,
        })}
        action={{ label: t(`dangerousGoods.choice.${subject}Action`), onPress: onChooseEntry }}
        error={errors['adr.entry']}
      />
    );
  }

  if (!selection) {
    return (
      <Notice
        tone="warning"
        title={t('dangerousGoods.mismatch.title')}
        message={t('dangerousGoods.mismatch.message', {
          facts: formatFacts(line.adr),
          edition: table.edition,
        })}
        action={{ label: t('dangerousGoods.mismatch.action'), onPress: onChooseEntry }}
        error={errors['adr.entry']}
      />
    );
  }

  const description =
    matches.length === 1 && getDisplayText(selection.variant.description, language);
  const diamonds = <HazardDiamonds labels={line.adr.labels} />;
  return (
    <>
      <Inset>
        <Row
          leading={!hasLargeText && diamonds}
          title={name}
          subtitle={joinParts([
            upperFirst(description || ''),
            t('dangerousGoods.edition', { edition: table.edition }),
          ])}
          isStrong
          onPress={selections.length > 1 ? onChooseEntry : undefined}
        >
          {hasLargeText && diamonds}
          <Text variant="label">{formatFacts(line.adr)}</Text>
        </Row>
      </Inset>
      <AdrEntryForm {...lineProps} selection={selection} needsChemicalName={needsChemicalName} />
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.md } });
