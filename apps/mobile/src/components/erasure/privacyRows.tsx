/** This area's rows of the Account menu. */
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Icon, MenuRow, showToast, type Glyph } from '@/components/ui';
import { SERVER_URL } from '@/lib/serverAddress';
import { useLanguage } from '@/stores/preferences';

function LegalRow({ path, ...row }: { path: string; icon: Glyph; label: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const failed = (): void => showToast({ message: t('erasure.legal.noBrowser'), failed: true });
  return (
    <MenuRow
      {...row}
      end={<Icon icon={ExternalLink} size={18} ink="faint" mirrored />}
      onPress={() => void Linking.openURL(`${SERVER_URL}${path}?lang=${language}`).catch(failed)}
    />
  );
}

export function PrivacyNoticeRow(): ReactNode {
  const { t } = useTranslation();
  return <LegalRow path="/privacy" icon={ShieldCheck} label={t('erasure.legal.privacy')} />;
}

export function DeletionPageRow(): ReactNode {
  const { t } = useTranslation();
  return <LegalRow path="/delete-account" icon={FileText} label={t('erasure.legal.deletion')} />;
}

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuRow
      danger
      icon={Trash}
      label={t('erasure.title')}
      onPress={() => router.push('/account-deletion')}
    />
  );
}
