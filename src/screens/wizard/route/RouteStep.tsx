import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Section } from '@/components/Card';
import { DateField } from '@/components/DateField';
import { FieldError } from '@/components/FieldError';
import { SegmentedControl } from '@/components/Selectors';
import { FieldRow } from '@/components/TextField';
import { useServices } from '@/contexts/services';
import { crossesBorder } from '@/domain/draft/parties';
import { moveDeparture, moveLoading } from '@/domain/draft/schedule';
import type { DraftShipment } from '@/domain/types';
import { useFields } from '../form/form-section';
import type { StepProps } from '../step-props';
import { RoutePlaceCard } from './RoutePlaceCard';

const SCOPES = ['national', 'international'] as const;

export function RouteStep({ section, context, suggestions }: StepProps) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { getError, setField } = useFields(section);
  const { values: draft, actions } = section;

  function setScope(scope: DraftShipment['scope']) {
    if (scope === 'national' && crossesBorder(draft)) {
      dialogs.showToast(t('wizard.errors.scopeCrossesBorder'));
    } else {
      setField('scope', scope);
    }
  }

  function moveSchedule(moveTime: typeof moveLoading, instant: string) {
    actions.updateDraft((current) => ({
      ...current,
      ...moveTime(current, new Date(instant), context.timeZone),
    }));
  }

  return (
    <>
      <View>
        <SegmentedControl
          label={t('wizard.route.scope')}
          options={SCOPES.map((value) => ({ value, label: t(`wizard.route.${value}`) }))}
          value={draft.scope}
          onChange={setScope}
        />
        <FieldError message={getError('scope')} />
      </View>
      <RoutePlaceCard section={section} role="origin" suggestions={suggestions} />
      <RoutePlaceCard section={section} role="destination" suggestions={suggestions} />
      <Section title={t('wizard.route.when')}>
        <Card>
          <FieldRow>
            <DateField
              mode="dateTime"
              label={t('wizard.route.loading')}
              value={draft.loadingAt}
              error={getError('loadingAt')}
              onChange={(instant) => moveSchedule(moveLoading, instant)}
              style={styles.half}
            />
            <DateField
              mode="dateTime"
              label={t('wizard.route.departure')}
              value={draft.departureAt}
              error={getError('departureAt')}
              onChange={(instant) => moveSchedule(moveDeparture, instant)}
              style={styles.half}
            />
          </FieldRow>
          <DateField
            mode="date"
            label={t('wizard.route.expectedDelivery')}
            value={draft.expectedDeliveryDate}
            error={getError('expectedDeliveryDate')}
            onChange={(date) => setField('expectedDeliveryDate', date)}
          />
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
