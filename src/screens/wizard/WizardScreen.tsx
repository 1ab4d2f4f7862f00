import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { Screen, ScreenHeader, useGoBack } from '@/components/Screen';
import { useAccount } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { createDraft } from '@/domain/draft/create-draft';
import { createCorrection, duplicateShipment } from '@/domain/draft/duplicate';
import { isBeforeToday } from '@/domain/draft/schedule';
import { STEPS } from '@/domain/draft/types';
import { useDraftContext } from './form/use-draft-context';
import { Wizard, type WizardProps } from './Wizard';

type Params = { id: string; duplicateOf?: string; corrects?: string };

/** `/wizard/new`, with an optional `duplicateOf` or `corrects`, or `/wizard/DRAFT_ID`. */
export function WizardScreen() {
  const { id, duplicateOf, corrects } = useLocalSearchParams<Params>();
  return (
    <WizardLoader
      key={[id, duplicateOf, corrects].join()}
      id={id}
      duplicateOf={duplicateOf}
      corrects={corrects}
    />
  );
}

function WizardLoader({ id, duplicateOf, corrects }: Params) {
  const { t } = useTranslation();
  const account = useAccount();
  const { crypto } = useServices();
  const context = useDraftContext();
  const goBack = useGoBack();
  const [opened, setOpened] = useState<WizardProps | 'loading' | 'notFound'>('loading');

  // The draft is read once. From then on the form owns it, and a sync does not replace it.
  const openDraft = useEffectEvent(async (): Promise<WizardProps | 'notFound'> => {
    const createId = () => crypto.createUuid();
    if (id !== 'new') {
      const draft = await account.loadShipment(id);
      if (draft?.status !== 'draft') return 'notFound';
      const draftStep = isBeforeToday(draft.loadingAt, context) ? STEPS.route : draft.draftStep;
      return { initialDraft: { ...draft, draftStep }, isStored: true };
    }
    const originalId = corrects ?? duplicateOf;
    if (!originalId) return { initialDraft: createDraft(context, createId), isStored: false };
    const original = await account.loadShipment(originalId);
    if (!original || original.status === 'draft') return 'notFound';
    const copyShipment =
      corrects && original.status === 'issued' ? createCorrection : duplicateShipment;
    return { initialDraft: copyShipment(original, context, createId), isStored: false, original };
  });

  useEffect(() => {
    openDraft().then(setOpened, () => setOpened('notFound'));
  }, []);

  if (typeof opened === 'object') return <Wizard {...opened} />;
  return (
    <Screen>
      <ScreenHeader leading="close" />
      {opened === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="document-outline"
          title={t('wizard.notFound.title')}
          message={t('wizard.notFound.message')}
          action={{ label: t('common.notFound.action'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}
