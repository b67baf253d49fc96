import type { ProductSheet } from '@tajhiz/contract';
import { withoutDirectionMarks } from '@tajhiz/rules';
import { layOutSheet, type SpecLine } from '@tajhiz/specs';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Row, SearchBox, SectionHeading, Text } from '@/components/ui';
import { useLanguage } from '@/stores/preferences';
import { DataSheetRow } from './DataSheet';
import { FitPanel } from './FitPanel';
import { LineSheet } from './LineSheet';
import { KeyTile, SpecRow } from './SpecLines';
import { countLines, folded, LONG_TABLE, matching } from './tableView';

/** Key values, the fit, then every other line. It is laid out on the phone, and so works offline. */
export function SpecTable({ product }: { product: ProductSheet }): ReactNode {
  const { t } = useTranslation();
  const { sections } = layOutSheet(product.specs, product.family, useLanguage());
  const [typed, setTyped] = useState('');
  const [unfolded, setUnfolded] = useState(false);
  const [opened, setOpened] = useState<SpecLine | null>(null);

  const key = sections.find(({ id }) => id === 'key');
  const rest = sections.filter((section) => section !== key);
  const isLong = countLines(rest) >= LONG_TABLE;
  const searching = typed.trim() !== '';
  const shown = searching ? matching(sections, typed) : isLong && !unfolded ? folded(rest) : rest;
  // With nothing on sale there is no vendor to ask.
  const askable = product.offers.length > 0;

  function press(line: SpecLine): void {
    if (line.value !== null || !askable) return setOpened(line);
    router.push({
      pathname: '/requests/new',
      params: { productId: product.id, about: withoutDirectionMarks(line.label) },
    });
  }

  return (
    <>
      {key && (
        <Row wrap role="group" aria-label={key.title} align="stretch">
          {key.lines.map((line) => (
            <KeyTile key={line.id} line={line} askable={askable} onPress={press} />
          ))}
        </Row>
      )}
      <FitPanel product={product} />
      {isLong && (
        <SearchBox label={t('specs.table.search')} value={typed} onChangeText={setTyped} />
      )}
      {rest.length > 0 && (
        <Card testID="spec-table">
          {shown.map(({ id, title, lines }) => (
            <Column key={id} gap="none">
              <SectionHeading title={title} />
              {lines.map((line) => (
                <SpecRow key={line.id} line={line} askable={askable} onPress={press} />
              ))}
            </Column>
          ))}
          {shown.length === 0 && (
            <Text ink="faint" aria-live="polite">
              {t('specs.table.noMatch')}
            </Text>
          )}
          {isLong && !searching && (
            <Button
              compact
              kind="secondary"
              icon={unfolded ? ChevronUp : ChevronDown}
              aria-expanded={unfolded}
              label={
                unfolded
                  ? t('specs.table.fold')
                  : t('specs.table.unfold', { hidden: countLines(rest) - countLines(shown) })
              }
              onPress={() => setUnfolded(!unfolded)}
            />
          )}
        </Card>
      )}
      {product.specs.length > 0 && <DataSheetRow product={product} />}
      <LineSheet line={opened} onClose={() => setOpened(null)} />
    </>
  );
}
