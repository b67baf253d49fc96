import { dataSheetName, type ProductSummary } from '@tajhiz/contract';
import { LANGUAGES, type Language } from '@tajhiz/rules';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { useAction } from '@/components/orders/useAction';
import { Button, IconButton, MenuGroup, MenuRow, Sheet, Text } from '@/components/ui';
import { shareFile } from '@/lib/shareFile';
import { premisesParams, useSite } from './site';

type Shared = { product: ProductSummary };

/** The installer may not read the buyer's language, so the sheet's is asked for. */
function useDataSheet(product: ProductSummary): {
  choose: () => void;
  busy: boolean;
  chooser: ReactNode;
} {
  const { t } = useTranslation();
  const site = useSite();
  const [choosing, setChoosing] = useState(false);
  const { run, busy } = useAction(
    (language: Language) =>
      api.readDataSheet({
        params: { id: product.id },
        query: { language, ...premisesParams(site) },
      }),
    (content, language) =>
      shareFile({ name: dataSheetName(product, language), mimeType: 'application/pdf', content }),
  );
  const chooser = (
    <Sheet open={choosing} onClose={() => setChoosing(false)} title={t('specs.dataSheet.title')}>
      <Text ink="soft">
        {site ? t('specs.dataSheet.withFit', { name: site.name }) : t('specs.dataSheet.withoutFit')}
      </Text>
      {LANGUAGES.map((language) => (
        <Button
          key={language}
          kind="secondary"
          label={t(`specs.dataSheet.${language}`)}
          onPress={() => {
            setChoosing(false);
            run(language);
          }}
        />
      ))}
    </Sheet>
  );
  return { choose: () => setChoosing(true), busy, chooser };
}

export function DataSheetRow({ product }: Shared): ReactNode {
  const { t } = useTranslation();
  const { choose, busy, chooser } = useDataSheet(product);
  const detail = t(busy ? 'specs.dataSheet.preparing' : 'specs.dataSheet.detail');
  return (
    <>
      <MenuGroup>
        <MenuRow
          icon={FileText}
          label={t('specs.dataSheet.title')}
          detail={detail}
          disabled={busy}
          onPress={choose}
        />
      </MenuGroup>
      {chooser}
    </>
  );
}

export function DataSheetButton({ product }: Shared): ReactNode {
  const { t } = useTranslation();
  const { choose, busy, chooser } = useDataSheet(product);
  return (
    <>
      <IconButton
        icon={Share2}
        label={t('specs.dataSheet.share')}
        disabled={busy}
        onPress={choose}
      />
      {chooser}
    </>
  );
}
