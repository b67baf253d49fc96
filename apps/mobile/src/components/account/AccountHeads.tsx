import type { UserProfile } from '@tajhiz/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityName } from '@/api/cities';
import { Button, Card, Column, Hairline, LtrText, Row, Text } from '@/components/ui';
import { SPACE } from '@/theme';
import { FinishProfileNotice, VerifyEmailNotice } from './AccountNotices';
import { askToSignIn } from './errand';

const ROOMY = { paddingVertical: SPACE.lg, gap: SPACE.md };
const SHRINKS = { flexShrink: 1 };

export function GuestHead(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={ROOMY}>
      <Column gap="xs">
        <Text voice="eyebrow" ink="faint">
          {t('account.home.guestEyebrow')}
        </Text>
        <Text role="heading" aria-level={2} voice="heading">
          {t('account.home.guestTitle')}
        </Text>
        <Text ink="soft">{t('account.home.guestMessage')}</Text>
      </Column>
      <Button label={t('account.home.signInOrUp')} onPress={() => askToSignIn(null)} />
    </Card>
  );
}

/** The business, and who is signed in for it, which matters on a phone that staff share. */
export function BusinessHead({ profile }: { profile: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const cityName = useCityName();
  const { businessName, businessType, city, ice, fullName, email } = profile;
  const trade = businessType && businessType !== 'other' && t(`account.trades.${businessType}`);
  const eyebrow = [trade, city && cityName(city)].filter(Boolean).join(' · ');
  return (
    <>
      <Card>
        <Column gap="xs">
          <Text voice="eyebrow" ink="faint">
            {eyebrow || t('account.home.newAccount')}
          </Text>
          <Text role="heading" aria-level={2} voice="heading">
            {businessName ?? t('account.home.welcome')}
          </Text>
          {ice !== null && (
            <LtrText voice="code" ink="faint">
              {t('account.home.ice', { ice })}
            </LtrText>
          )}
        </Column>
        <Hairline />
        <Row spread wrap gap="xs">
          {fullName !== null && (
            <Text voice="caption" ink="soft">
              {fullName}
            </Text>
          )}
          <LtrText voice="caption" ink="faint" style={SHRINKS}>
            {email}
          </LtrText>
        </Row>
      </Card>
      {!profile.isComplete && <FinishProfileNotice />}
      {!profile.emailVerified && <VerifyEmailNotice />}
    </>
  );
}
