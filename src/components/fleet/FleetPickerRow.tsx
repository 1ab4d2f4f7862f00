import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountState } from '@/contexts/account';
import { getDefaultId, listFleetItems, type FleetItemKind } from '@/domain/fleet';
import { spacing } from '@/theme';
import { Card } from '../Card';
import { FieldError } from '../FieldError';
import { FormScrollView } from '../FormScrollView';
import { AddRow, Row } from '../Row';
import { Sheet } from '../Sheet';
import { FleetItemRow } from './FleetItemRow';
import { FleetItemSheet } from './FleetItemSheet';

type Props = {
  kind: FleetItemKind;
  /** Over a plate, or under a driver's name. With no choice yet, `placeholder` shows instead. */
  label: string;
  placeholder?: string;
  /** A record's id, an empty string for no choice yet, or null for the choice `noneLabel`. */
  value: string | null;
  /** Offers the choice null under this name. A trailer always has it. */
  noneLabel?: string;
  excludedIds?: readonly string[];
  error?: string;
  onChange(value: string | null): void;
};

const MAX_UNSCROLLED_ITEMS = 3;

/** A `Card` row that shows the chosen fleet record and lets the user pick or add another. */
export function FleetPickerRow({
  kind,
  label,
  placeholder,
  value,
  excludedIds = [],
  error,
  onChange,
  ...props
}: Props) {
  const { t } = useTranslation();
  const fleet = useAccountState((state) => state.fleet);
  const [isChoosing, setIsChoosing] = useState(false);
  const [isAdding, setIsAdding] = useState(false);

  const items = listFleetItems(fleet, kind).filter((item) => !excludedIds.includes(item.id));
  const chosenItem = items.find((item) => item.id === value);
  const noneLabel = props.noneLabel ?? (kind === 'trailer' ? t('fleet.noTrailer') : undefined);
  const hasChoices = items.length > 0 || noneLabel !== undefined;
  const isScrolled = items.length > MAX_UNSCROLLED_ITEMS;

  function chooseValue(nextValue: string | null) {
    setIsChoosing(false);
    onChange(nextValue);
  }

  function renderCurrentChoice() {
    const onPress = () => (hasChoices ? setIsChoosing(true) : setIsAdding(true));
    if (chosenItem) {
      const isDefault = chosenItem.id === getDefaultId(fleet, kind);
      return (
        <FleetItemRow
          item={chosenItem}
          label={isDefault ? t('fleet.labelWithDefault', { label }) : label}
          onPress={onPress}
        />
      );
    }
    if (value === null) return <Row label={label} title={noneLabel} onPress={onPress} />;
    return (
      <AddRow
        title={placeholder ?? t(hasChoices ? `fleet.${kind}.choose` : `fleet.${kind}.add`)}
        onPress={onPress}
      />
    );
  }

  // Inside the open choice sheet, so that iOS never presents one sheet while it dismisses another.
  const addSheet = isAdding && (
    <FleetItemSheet kind={kind} onSaved={chooseValue} onClose={() => setIsAdding(false)} />
  );
  const choices = (
    <Card>
      {items.map((item) => (
        <FleetItemRow
          key={item.id}
          item={item}
          isChecked={item.id === value}
          onPress={() => chooseValue(item.id)}
        />
      ))}
      {noneLabel && (
        <Row title={noneLabel} isChecked={value === null} onPress={() => chooseValue(null)} />
      )}
      <AddRow title={t(`fleet.${kind}.add`)} onPress={() => setIsAdding(true)} />
    </Card>
  );

  return (
    <View style={error ? styles.withError : undefined}>
      {renderCurrentChoice()}
      <FieldError message={error} />
      <Sheet
        title={t(`fleet.${kind}.choose`)}
        size={isScrolled ? 'full' : 'content'}
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
      >
        {isScrolled ? <FormScrollView>{choices}</FormScrollView> : choices}
        {isChoosing && addSheet}
      </Sheet>
      {!isChoosing && addSheet}
    </View>
  );
}

const styles = StyleSheet.create({ withError: { paddingBottom: spacing.md } });
