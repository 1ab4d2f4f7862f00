import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/components/Card';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { TabScreen, TabScrollView } from '@/components/Screen';
import { useAccountState } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { useSettings, type Settings } from '@/contexts/settings';
import { QuotaMeter } from '../paywall/QuotaMeter';
import { useQuota } from '../paywall/use-quota';
import { useSignOut } from './use-sign-out';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'es', 'en'] as const;

type PreferenceRowProps<Name extends keyof Settings> = {
  name: Name;
  icon: IconName;
  title: string;
  choices: { value: Settings[Name]; title: string }[];
};

function PreferenceRow<Name extends keyof Settings>({
  name,
  icon,
  title,
  choices,
}: PreferenceRowProps<Name>) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { settings, updateSettings } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const currentChoice = choices.find((choice) => choice.value === settings[name]);
  return (
    <>
      <Row icon={icon} title={title} value={currentChoice?.title} onPress={() => setIsOpen(true)} />
      <ChoiceSheet
        title={title}
        isOpen={isOpen}
        choices={choices}
        value={settings[name]}
        onChoose={(value) =>
          updateSettings({ [name]: value }).catch(() => dialogs.showToast(t('common.saveFailed')))
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { email, plan } = useAccountState(({ email, plan }) => ({ email, plan }));
  const quota = useQuota();
  const { signOutThisPhone, signOutOtherPhones } = useSignOut();
  const isFree = plan === 'free';

  return (
    <TabScreen title={t('common.tabs.settings')}>
      <TabScrollView>
        <Card>
          <Row label={t('settings.email')} title={email} isStrong />
          <Row
            title={t(`settings.plan.${plan}`)}
            subtitle={isFree ? quota.label : undefined}
            isStrong
            onPress={() => router.push('/paywall')}
          >
            {isFree && <QuotaMeter usedCount={quota.usedCount} />}
          </Row>
        </Card>

        <Section title={t('settings.sections.account')}>
          <Card>
            <Row
              icon="key-outline"
              title={t('settings.passkeys.title')}
              onPress={() => router.push('/account/passkeys')}
            />
            <Row
              icon="download-outline"
              title={t('settings.export.title')}
              onPress={() => router.push('/account/export')}
            />
          </Card>
        </Section>

        <Section title={t('settings.sections.app')}>
          <Card>
            <PreferenceRow
              name="theme"
              icon="contrast-outline"
              title={t('settings.theme.title')}
              choices={THEMES.map((value) => ({ value, title: t(`settings.theme.${value}`) }))}
            />
            <PreferenceRow
              name="language"
              icon="language-outline"
              title={t('settings.language.title')}
              choices={LANGUAGES.map((value) => ({
                value,
                title: t(`settings.language.${value}`),
              }))}
            />
          </Card>
        </Section>

        <Section title={t('settings.sections.help')}>
          <Card>
            <Row
              icon="help-circle-outline"
              title={t('legal.faq.title')}
              onPress={() => router.push('/account/faq')}
            />
            <Row
              icon="information-circle-outline"
              title={t('settings.about.title')}
              onPress={() => router.push('/account/about')}
            />
            <Row
              icon="document-text-outline"
              title={t('legal.terms.title')}
              onPress={() => router.push('/legal/terms')}
            />
            <Row
              icon="lock-closed-outline"
              title={t('legal.privacy.title')}
              onPress={() => router.push('/legal/privacy')}
            />
          </Card>
        </Section>

        <Card>
          <Row
            icon="log-out-outline"
            title={t('settings.signOut.title')}
            hasChevron={false}
            onPress={signOutThisPhone}
          />
          <Row
            icon="phone-portrait-outline"
            title={t('settings.signOutOthers.title')}
            hasChevron={false}
            onPress={signOutOtherPhones}
          />
          <Row
            icon="trash-outline"
            color="error"
            title={t('settings.deleteAccount.title')}
            onPress={() => router.push('/account/delete')}
          />
        </Card>
      </TabScrollView>
    </TabScreen>
  );
}
