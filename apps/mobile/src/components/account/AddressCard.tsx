import type { SiteAddress } from '@tajhiz/contract';
import { formatPhone, isolateLtr } from '@tajhiz/rules';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityName } from '@/api/cities';
import { Card, Column, Icon, Row, StatusSeal, Text } from '@/components/ui';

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
          <Row spread>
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
    </Card>
  );
}
