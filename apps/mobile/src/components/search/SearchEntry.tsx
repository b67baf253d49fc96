import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { useInputFrame, useSearchPlaceholder } from '@/components/ui/Input';

const openSearch = (): void => router.push('/search');

/** Looks like the search box that it opens. */
export function SearchEntry(): ReactNode {
  const { t } = useTranslation();
  const frame = useInputFrame();
  const placeholder = useSearchPlaceholder(t('catalog.search.placeholder'));
  return (
    <Touchable
      aria-label={`${t('catalog.search.label')}, ${t('catalog.search.placeholder')}`}
      onPress={openSearch}
      style={[frame.box, frame.padded]}
    >
      <Icon icon={Search} ink="faint" />
      <Text fill voice="input" ink="faint" numberOfLines={1}>
        {placeholder}
      </Text>
    </Touchable>
  );
}

export function SearchButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={Search} label={t('catalog.search.label')} onPress={openSearch} />;
}
