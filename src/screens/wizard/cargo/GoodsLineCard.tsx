import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import upperFirst from 'lodash/upperFirst';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row, SwitchRow } from '@/components/Row';
import { HStack } from '@/components/Stack';
import { FieldRow, TextField } from '@/components/TextField';
import { useLanguage } from '@/contexts/settings';
import { isWholeLoad, needsQuantity, toGoodsLine } from '@/domain/draft/content';
import { applyEarlierGoods, findSuggestions, type Suggestions } from '@/domain/draft/suggestions';
import { PACKAGING_TYPES } from '@/domain/packaging';
import type { DraftGoodsLine, DraftShipment, GoodsLine, PackagingType } from '@/domain/types';
import { DangerousGoodsFields } from '../dangerous-goods/DangerousGoodsFields';
import { UnNumberField } from '../dangerous-goods/UnNumberField';
import { ChoiceField } from '../fields/ChoiceField';
import { NumberField } from '../fields/NumberField';
import { SuggestionRow } from '../fields/SuggestionRow';
import { useConfirmRemoval } from '../fields/use-confirm-removal';
import { useUnfolded } from '../fields/use-unfolded';
import { getSubsection, useFields, type FormSection } from '../form/form-section';
import { OtherQuantityFields } from './OtherQuantityFields';
import { useGoodsSummary } from './use-goods-summary';

type Props = {
  section: FormSection<DraftGoodsLine>;
  scope: DraftShipment['scope'];
  suggestions: Suggestions;
  isInitiallyFolded: boolean;
  isRemovable: boolean;
};

/** Its props are compared by value, so a keystroke in another line does not render it. */
export const GoodsLineCard = memo(function GoodsLineCard(props: Props) {
  const { section, scope, suggestions } = props;
  const { values: line, activePath, actions, errors } = section;
  const { t } = useTranslation();
  const language = useLanguage();
  const { bindText, getError, setField } = useFields(section);
  const { formatGoods } = useGoodsSummary();
  const confirmRemoval = useConfirmRemoval();
  const [isUnfolded, setIsUnfolded] = useUnfolded(
    !props.isInitiallyFolded,
    !line.description || !isEmpty(errors),
  );
  const [showsDetails, setShowsDetails] = useUnfolded(
    false,
    line.marks !== '' || line.isWeightEstimated,
  );
  const [showsQuantity] = useUnfolded(
    false,
    showsDetails || line.unNumber !== '' || line.otherQuantity.amount !== '',
  );

  const setLine = (nextLine: DraftGoodsLine) => actions.setValue(section.path, nextLine);

  function setPackagingType(packagingType: PackagingType) {
    const packages = line.packages || (isWholeLoad(packagingType) ? '1' : '');
    setLine({ ...line, packagingType, packages });
  }

  function chooseGoods(goods: GoodsLine) {
    Keyboard.dismiss();
    actions.setActivePath(undefined);
    setLine(applyEarlierGoods(line, goods, language));
  }

  async function removeLine() {
    if (!(await confirmRemoval(line.description))) return;
    actions.setActivePath(undefined);
    actions.updateDraft((draft) => ({
      ...draft,
      goods: draft.goods.filter(({ id }) => id !== line.id),
    }));
  }

  if (!isUnfolded) {
    return (
      <Card>
        <Row
          title={line.description}
          subtitle={formatGoods(toGoodsLine(line, scope, language))}
          onPress={() => setIsUnfolded(true)}
        />
      </Card>
    );
  }

  const earlierGoods =
    activePath === 'description' ? findSuggestions(suggestions.goods, line.description) : [];
  return (
    <Card isOutlined={activePath !== undefined}>
      <HStack>
        <TextField
          {...bindText('description')}
          label={t('wizard.goods.description')}
          placeholder={t('wizard.goods.descriptionPlaceholder')}
          autoFocus={activePath === 'description'}
          maxLength={300}
          style={styles.fill}
        />
        {props.isRemovable && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('wizard.goods.remove')}
            onPress={removeLine}
          />
        )}
      </HStack>
      {earlierGoods.map((goods, index) => (
        <SuggestionRow
          key={index}
          title={goods.description}
          subtitle={formatGoods(goods)}
          onPress={() => chooseGoods(goods)}
        />
      ))}
      <FieldRow>
        <NumberField
          {...bindText('packages')}
          label={t('wizard.goods.packages')}
          keyboardType="number-pad"
          style={styles.fill}
        />
        <ChoiceField
          label={t('wizard.goods.packaging')}
          choices={PACKAGING_TYPES.map((value) => ({
            value,
            title: upperFirst(t(`common.packaging.${value}`, { count: 1 })),
          }))}
          value={line.packagingType}
          error={getError('packagingType')}
          onChange={setPackagingType}
          style={styles.fill}
        />
      </FieldRow>
      <View>
        <FieldRow>
          {needsQuantity(line) && (
            <NumberField
              {...bindText('weightKg')}
              label={t('wizard.goods.weight')}
              unit="kg"
              style={styles.fill}
            />
          )}
          <View style={styles.fill}>
            <UnNumberField line={line} error={getError('unNumber')} onChange={setLine} />
          </View>
        </FieldRow>
        <DangerousGoodsFields line={line} scope={scope} errors={errors} onChange={setLine} />
      </View>
      {showsQuantity && needsQuantity(line) && (
        <OtherQuantityFields section={getSubsection(section, 'otherQuantity')} />
      )}
      {!showsDetails && (
        <Row subtitle={t('wizard.goods.moreDetails')} onPress={() => setShowsDetails(true)} />
      )}
      {showsDetails && (
        <TextField
          {...bindText('marks')}
          label={t('wizard.goods.marks')}
          placeholder={t('common.optional')}
          autoCapitalize="characters"
          maxLength={200}
        />
      )}
      {showsDetails && scope === 'international' && (
        <TextField
          {...bindText('statisticalNumber')}
          label={t('wizard.goods.statisticalNumber')}
          placeholder={t('common.optional')}
          keyboardType="number-pad"
          maxLength={30}
        />
      )}
      {showsDetails && needsQuantity(line) && (
        <SwitchRow
          title={t('wizard.goods.estimatedWeight')}
          isOn={line.isWeightEstimated}
          onChange={(isOn) => setField('isWeightEstimated', isOn)}
        />
      )}
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({ fill: { flex: 1 } });
