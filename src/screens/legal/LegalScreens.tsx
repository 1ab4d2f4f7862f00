import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme';
import { SettingsPage } from '../settings/SettingsPage';

function Article({ page }: { page: 'terms' | 'privacy' }) {
  const { t } = useTranslation();
  return (
    <SettingsPage isModal title={t(`legal.${page}.title`)}>
      {t(`legal.${page}.sections`, { returnObjects: true }).map(({ heading, text }) => (
        <VStack key={heading} gap={spacing.xs} style={{ paddingTop: spacing.sm }}>
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          <Text color="textSecondary">{text}</Text>
        </VStack>
      ))}
    </SettingsPage>
  );
}

export function TermsScreen() {
  return <Article page="terms" />;
}

export function PrivacyScreen() {
  return <Article page="privacy" />;
}

function Question({ heading, text }: { heading: string; text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const chevron = (
    <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
  );
  return (
    <VStack gap={0}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row title={heading} isStrong={isExpanded} trailing={chevron} />
      </Touchable>
      {isExpanded && (
        <Text color="textSecondary" style={{ paddingBottom: spacing.lg }}>
          {text}
        </Text>
      )}
    </VStack>
  );
}

export function FaqScreen() {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('legal.faq.title')}>
      <Card>
        {t('legal.faq.sections', { returnObjects: true }).map((section) => (
          <Question key={section.heading} {...section} />
        ))}
      </Card>
    </SettingsPage>
  );
}
