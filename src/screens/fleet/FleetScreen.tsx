import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Card, Section } from '@/components/Card';
import { FleetItemRow } from '@/components/fleet/FleetItemRow';
import { FleetItemSheet } from '@/components/fleet/FleetItemSheet';
import { IconCircle } from '@/components/Icon';
import { AddRow, Row } from '@/components/Row';
import { TabScreen, TabScrollView } from '@/components/Screen';
import { useAccountState } from '@/contexts/account';
import { getDefaultId, listFleetItems, type FleetItem, type FleetItemKind } from '@/domain/fleet';
import { joinParts } from '@/domain/text';
import { CarrierSheet } from './CarrierSheet';

export function FleetScreen() {
  const { t } = useTranslation();
  const carrier = useAccountState((state) => state.fleet.carrier);
  const [isEditingCarrier, setIsEditingCarrier] = useState(false);
  return (
    <TabScreen title={t('fleet.title')}>
      <TabScrollView>
        {carrier && (
          <Card>
            <Row
              leading={<IconCircle name="business" />}
              title={carrier.name}
              subtitle={joinParts([carrier.taxId, carrier.address])}
              isStrong
              onPress={() => setIsEditingCarrier(true)}
            />
          </Card>
        )}
        <FleetList kind="vehicle" />
        <FleetList kind="trailer" />
        <FleetList kind="driver" />
      </TabScrollView>
      {carrier && isEditingCarrier && (
        <CarrierSheet carrier={carrier} onClose={() => setIsEditingCarrier(false)} />
      )}
    </TabScreen>
  );
}

function FleetList({ kind }: { kind: FleetItemKind }) {
  const { t } = useTranslation();
  const fleet = useAccountState((state) => state.fleet);
  const [editor, setEditor] = useState<{ item?: FleetItem }>();
  const items = listFleetItems(fleet, kind);
  const defaultId = getDefaultId(fleet, kind);
  return (
    <Section
      title={t(`fleet.${kind}.list`)}
      footer={items.length === 0 ? t(`fleet.${kind}.empty`) : undefined}
    >
      <Card>
        {items.map((item) => (
          <FleetItemRow
            key={item.id}
            item={item}
            badge={item.id === defaultId && <Badge label={t('fleet.default')} />}
            onPress={() => setEditor({ item })}
          />
        ))}
        <AddRow title={t(`fleet.${kind}.add`)} onPress={() => setEditor({})} />
      </Card>
      {editor && (
        <FleetItemSheet kind={kind} item={editor.item} onClose={() => setEditor(undefined)} />
      )}
    </Section>
  );
}
