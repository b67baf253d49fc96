import type { SiteAddress } from '@tajhiz/contract';
import { formatPhone, isolateLtr } from '@tajhiz/rules';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityName } from '@/api/cities';
import { Card, Column, Hairline, Icon, LeaderRow, Row, StatusSeal, Text } from '@/components/ui';

function PremisesRows({ premises }: Pick<SiteAddress, 'premises'>): ReactNode {
  const { t } = useTranslation();
  const { supply, amperes, gas, doorMm } = premises;
  const power = [
    supply && t(`specs.premises.supply.${supply}`),
    amperes && isolateLtr(`${amperes} A`),
  ];
  const stated = [
    [t('specs.premises.supply.label'), power.filter(Boolean).join(' · ')],
    [t('specs.premises.gas.label'), gas && t(`specs.premises.gas.${gas}`)],
    [t('specs.premises.doorMm.label'), doorMm && isolateLtr(`${doorMm / 10} cm`.replace('.', ','))],
  ].filter(([, value]) => value);
  if (stated.length === 0) {
    return (
      <Text voice="caption" ink="faint">
        {t('account.address.noPremises')}
      </Text>
    );
  }
  return (
    <Column gap="none">
      {stated.map(([label, value]) => (
        <LeaderRow key={label} label={label}>
          {value}
        </LeaderRow>
      ))}
    </Column>
  );
}

export function AddressCard({ site }: { site: SiteAddress }): ReactNode {
  const { t } = useTranslation();
  const cityName = useCityName();
  const phone = site.contactPhone && isolateLtr(formatPhone(site.contactPhone));
  const contact = [site.contactName, phone].filter(Boolean).join(' · ');
  return (
    <Card
      look={site.isDefault ? 'marked' : 'plain'}
      onPress={() => router.push(`/addresses/${site.id}`)}
    >
      <Row>
        <Column fill gap="xs">
          <Row>
            <Text voice="eyebrow" ink="faint">
              {cityName(site.city)}
            </Text>
            {site.isDefault && <StatusSeal tone="warning" label={t('account.address.default')} />}
          </Row>
          <Text voice="heading">{site.label}</Text>
          <Text ink="soft">{site.line}</Text>
          {!!contact && (
            <Text voice="caption" ink="faint">
              {contact}
            </Text>
          )}
        </Column>
        <Icon icon={ChevronRight} size={18} ink="faint" mirrored />
      </Row>
      <Hairline />
      <PremisesRows premises={site.premises} />
    </Card>
  );
}
