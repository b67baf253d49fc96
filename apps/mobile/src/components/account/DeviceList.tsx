import type { SignedInDevice } from '@tajhiz/contract';
import { spellDate } from '@tajhiz/rules';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { signOutElsewhere } from '@/api/devices';
import {
  askToConfirm,
  Button,
  Column,
  Icon,
  IconButton,
  MenuGroup,
  Row,
  showToast,
  StatusSeal,
  Text,
} from '@/components/ui';
import { failureMessage, isNotFound } from '@/lib/failures';
import { useLanguage } from '@/stores/preferences';
import { SPACE } from '@/theme';

export function DeviceList({ devices }: { devices: SignedInDevice[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { mutate, isPending } = useMutation({
    mutationFn: signOutElsewhere,
    onSettled: (_, error) =>
      showToast(
        error && !isNotFound(error)
          ? { message: failureMessage(t, error), failed: true }
          : { message: t('account.devices.signedOut') },
      ),
  });
  const nameOf = (device: SignedInDevice): string => device.name ?? t('account.devices.unnamed');

  async function signOut(device?: SignedInDevice): Promise<void> {
    const confirmed = await askToConfirm({
      title: device
        ? t('account.devices.confirmOne', { name: nameOf(device) })
        : t('account.devices.confirmOthers'),
      message: t('account.devices.confirmMessage'),
      confirmLabel: t('account.devices.signOut'),
      danger: true,
    });
    if (confirmed) mutate(device?.id);
  }

  return (
    <>
      <MenuGroup>
        {devices.map((device) => (
          <Row key={device.id} gap="md" style={styles.row}>
            <Icon icon={Smartphone} />
            <Column fill gap="none">
              <Text voice="label">{nameOf(device)}</Text>
              <Text voice="caption" ink="faint">
                {device.isCurrent
                  ? t('account.devices.since', {
                      day: spellDate(device.createdAt, language, 'day'),
                    })
                  : t('account.devices.lastUsed', {
                      day: spellDate(device.lastUsedAt, language, 'day'),
                    })}
              </Text>
            </Column>
            {device.isCurrent ? (
              <StatusSeal tone="success" label={t('account.devices.current')} />
            ) : (
              <IconButton
                mirrored
                icon={LogOut}
                size={20}
                ink="danger"
                label={t('account.devices.signOutNamed', { name: nameOf(device) })}
                onPress={() => void signOut(device)}
                style={styles.action}
              />
            )}
          </Row>
        ))}
      </MenuGroup>
      {devices.length > 1 && (
        <Button
          kind="secondary"
          label={t('account.devices.signOutOthers')}
          busy={isPending}
          onPress={() => void signOut()}
        />
      )}
      <Text voice="caption" ink="faint">
        {t('account.devices.expiry')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  action: { marginEnd: -SPACE.md },
});
