import type { ProductSheet } from '@tajhiz/contract';
import { withoutDirectionMarks } from '@tajhiz/rules';
import { compareSheets, judgeFit } from '@tajhiz/specs';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Column, Hairline, LtrText, Row, SectionHeading, Text } from '@/components/ui';
import { useLanguage } from '@/stores/preferences';
import { COLUMN_WIDTH, SPACE, usePalette } from '@/theme';
import { FitSeal } from './FitPanel';
import { useSite } from './site';
import { SpecValue, spoken } from './SpecValue';

type Compared = { products: ProductSheet[] };

const WIDTHS = { roomy: 115, narrowest: 74 };

/** Columns too narrow for a word give way to a list, so nothing scrolls sideways or is cut. */
function useLayout(columns: number): 'roomy' | 'narrow' | 'list' {
  const { width, fontScale } = useWindowDimensions();
  const free = Math.min(width, COLUMN_WIDTH) - 2 * (SPACE.lg + SPACE.md) - SPACE.sm * (columns - 1);
  const each = free / columns / fontScale;
  return each >= WIDTHS.roomy ? 'roomy' : each >= WIDTHS.narrowest ? 'narrow' : 'list';
}

const isWordy = (text: string): boolean =>
  text.length > 30 || /[^ -]{12}/.test(withoutDirectionMarks(text));

const tagOf = ({ model, name }: ProductSheet): string => model || name;

/** Stays above the table, so that a column is never anonymous. */
export function ColumnTags({ products }: Compared): ReactNode {
  const { page } = usePalette();
  if (useLayout(products.length) === 'list') return null;
  return (
    <Row aria-hidden align="flex-end" style={[styles.tags, { backgroundColor: page }]}>
      {products.map((product) => (
        <LtrText key={product.id} fill voice="stamp" ink="accent" numberOfLines={2}>
          {tagOf(product)}
        </LtrText>
      ))}
    </Row>
  );
}

interface CellsProps extends Compared {
  label: string;
  /** Its cells hold more than a narrow column can. */
  wordy?: boolean;
  cellOf: (column: number) => { content: ReactNode; said?: string };
}

function Cells({ products, label, wordy, cellOf }: CellsProps): ReactNode {
  const layout = useLayout(products.length);
  const asList = layout === 'list' || (layout === 'narrow' && wordy === true);
  const cells = products.map((product, column) => {
    const { content, said } = cellOf(column);
    return (
      <Row
        key={product.id}
        accessible
        role="group"
        aria-label={said && `${tagOf(product)}, ${said}`}
        align="flex-start"
        fill={!asList}
      >
        {asList && (
          <LtrText voice="code" ink="accent" style={styles.tag}>
            {tagOf(product)}
          </LtrText>
        )}
        <View style={styles.fill}>{content}</View>
      </Row>
    );
  });
  return (
    <Column testID="compared-row" gap="xs">
      <Text voice="caption" ink="faint">
        {label}
      </Text>
      {asList ? cells : <Row align="flex-start">{cells}</Row>}
    </Column>
  );
}

export function ComparisonTable({
  products,
  differencesOnly,
}: Compared & { differencesOnly: boolean }): ReactNode {
  const { t } = useTranslation();
  const site = useSite();
  const small = useLayout(products.length) === 'narrow';
  const sections = compareSheets(products, useLanguage())
    .map((section) => ({
      ...section,
      rows: section.rows.filter((row) => row.differs || !differencesOnly),
    }))
    .filter(({ rows }) => rows.length > 0);
  const judged =
    site && products.some(({ facts, family }) => judgeFit(facts, family, site.premises));

  return (
    <Card style={styles.inset}>
      {judged && (
        <Cells
          products={products}
          wordy
          label={t('specs.compare.fit', { name: site.name })}
          cellOf={(column) => ({
            content: <FitSeal brief product={products[column] as ProductSheet} />,
          })}
        />
      )}
      {sections.map(({ id, title, rows }) => (
        <Fragment key={id}>
          <SectionHeading title={title} />
          {rows.map((row, at) => (
            <Fragment key={row.id}>
              {at > 0 && <Hairline />}
              <Cells
                products={products}
                label={row.label}
                wordy={row.cells.some(({ value, remark }) =>
                  isWordy(`${value ?? ''} ${remark ?? ''}`),
                )}
                cellOf={(column) => {
                  const stated = row.cells[column] as (typeof row.cells)[number];
                  return {
                    content: <SpecValue stated={stated} small={small} />,
                    said: spoken(t, row.label, stated),
                  };
                }}
              />
            </Fragment>
          ))}
        </Fragment>
      ))}
      {sections.length === 0 && <Text ink="faint">{t('specs.compare.noDifference')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.md },
  // One more than the table's padding, for its border.
  tags: { paddingHorizontal: SPACE.md + 1, paddingVertical: SPACE.sm, marginBottom: -SPACE.md },
  fill: { flex: 1 },
  tag: { width: '36%' },
});
