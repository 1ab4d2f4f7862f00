import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { useAdrTable } from '@/contexts/adr-table';
import { useServices } from '@/contexts/services';
import { SettingsPage } from './SettingsPage';
import { useComposeMail, useProfile } from './use-profile';

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices().config;
  const { edition, isBundled } = useAdrTable();
  const { supportEmail } = useProfile();
  const composeMail = useComposeMail();
  const credits = Object.values(t('settings.about.credits', { returnObjects: true }));
  return (
    <SettingsPage title={t('settings.about.title')} message={t('settings.about.message')}>
      <Section footer={t('settings.about.adrNotice')}>
        <Card>
          <Row label={t('settings.about.version')} title={appVersion} isStrong />
          {supportEmail ? (
            <Row
              label={t('settings.contact.title')}
              title={supportEmail}
              isStrong
              onPress={() => composeMail(supportEmail, `Arriero ${appVersion}`)}
            />
          ) : null}
          <Row
            label={t('settings.about.adrEdition')}
            title={t(isBundled ? 'settings.about.adrBundled' : 'settings.about.adrFull', {
              edition,
            })}
            isStrong
          />
        </Card>
      </Section>
      <Section title={t('settings.about.creditsTitle')} footer={t('settings.about.creditsNotice')}>
        <Card>
          {credits.map((credit) => (
            <Row key={credit.title} {...credit} />
          ))}
        </Card>
      </Section>
    </SettingsPage>
  );
}
