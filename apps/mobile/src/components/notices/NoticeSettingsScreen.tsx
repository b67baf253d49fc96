import { NOTICE_KINDS, type NoticeKind, type NoticeSwitch } from '@tajhiz/contract';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/api/account';
import { saveNoticeSwitch, useNoticeSettings } from '@/api/notices';
import { VerifyEmailNotice } from '@/components/account/AccountNotices';
import { useAction } from '@/components/orders/useAction';
import {
  Column,
  MenuGroup,
  Notice,
  QueryView,
  Screen,
  SectionHeading,
  SwitchRow,
  Text,
} from '@/components/ui';
import { PushOffNotice } from './PushHints';
import { promptForPush, usePushState } from './pushPermission';

function ChannelSwitch({ item }: { item: NoticeSwitch }): ReactNode {
  const { t } = useTranslation();
  const save = useAction(saveNoticeSwitch);
  return (
    <SwitchRow
      label={t(`notices.channels.${item.channel}`)}
      value={item.enabled}
      disabled={save.busy}
      onChange={(enabled) => save.run({ ...item, enabled })}
    />
  );
}

function KindSwitches({ kind, items }: { kind: NoticeKind; items: NoticeSwitch[] }): ReactNode {
  const { t } = useTranslation();
  const title = t(`notices.kinds.${kind}.title`);
  return (
    <Column gap="sm">
      <SectionHeading title={title} />
      <Text voice="caption" ink="faint">
        {t(`notices.kinds.${kind}.detail`)}
      </Text>
      <MenuGroup role="group" aria-label={title}>
        {items
          .filter((item) => item.kind === kind)
          .map((item) => (
            <ChannelSwitch key={item.channel} item={item} />
          ))}
      </MenuGroup>
    </Column>
  );
}

function PushStanding(): ReactNode {
  const { t } = useTranslation();
  const { state } = usePushState();
  const allow = useAction(promptForPush);
  if (state === 'unavailable') return <Notice tone="neutral" message={t('notices.unavailable')} />;
  if (state !== 'unasked') return <PushOffNotice />;
  return (
    <Notice
      tone="info"
      icon={Bell}
      message={t('notices.unasked.message')}
      action={{ label: t('notices.unasked.action'), onPress: () => allow.run(undefined) }}
    />
  );
}

export function NoticeSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const kinds = NOTICE_KINDS.filter((kind) => profile?.vendorId || !kind.startsWith('vendor'));
  return (
    <Screen title={t('notices.title')} backTo="/account">
      <QueryView query={useNoticeSettings()}>
        {({ items }) => (
          <>
            <PushStanding />
            {profile?.emailVerified === false && <VerifyEmailNotice />}
            {kinds.map((kind) => (
              <KindSwitches key={kind} kind={kind} items={items} />
            ))}
            <Text voice="caption" ink="faint">
              {t('notices.alwaysSent')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
