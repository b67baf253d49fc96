/** Sets products side by side, one row for each thing that any of them states. */
import { foldText, type Language } from '@tajhiz/rules';
import type { FamilyId } from './dictionary/families';
import type { SpecPair } from './dictionary/types';
import { arrange, describeSheet, keyAttributes, sectionTitle, type SpecLine } from './table';

export interface ComparedRow {
  id: string;
  label: string;
  help: string | null;
  /** One for each product, in their order. */
  cells: Pick<SpecLine, 'value' | 'remark' | 'calculated' | 'isFigure'>[];
  differs: boolean;
}

export interface ComparedSection {
  id: string;
  title: string;
  rows: ComparedRow[];
}

const NOT_STATED = { value: null, remark: null, calculated: false, isFigure: false };

function rowOf(id: string, lines: readonly (SpecLine | undefined)[]): ComparedRow {
  const { label = '', help = null } = lines.find((line) => line !== undefined) ?? {};
  const cells = lines.map((line) => line ?? NOT_STATED);
  const said = new Set(
    cells.map(({ value, remark }) => foldText(`${value ?? ''} ${remark ?? ''}`)),
  );
  return { id, label, help, cells, differs: said.size > 1 };
}

/** Rows that were not understood line up when their labels are the same words. */
function writtenRows(products: readonly SpecLine[][]): ComparedRow[] {
  const byLabel = new Map<string, (SpecLine | undefined)[]>();
  products.forEach((lines, product) => {
    for (const line of lines) {
      const key = foldText(line.label);
      const cells = byLabel.get(key) ?? products.map(() => undefined);
      const values = [cells[product]?.value, line.value].filter(Boolean);
      cells[product] = { ...line, value: values.join(' · ') || null };
      byLabel.set(key, cells);
    }
  });
  return [...byLabel].map(([key, lines]) => rowOf(`written ${key}`, lines));
}

export function compareSheets(
  products: readonly { specs: readonly SpecPair[]; family: FamilyId | null }[],
  language: Language,
): ComparedSection[] {
  const sheets = products.map(({ specs, family }) => ({
    family,
    ...describeSheet(specs, family, language),
  }));
  const key = new Set(sheets.flatMap(({ facts, family }) => keyAttributes(facts, family)));
  const sections = arrange([...key], products[0]?.family ?? null).map(([id, attributes]) => ({
    id,
    title: sectionTitle(id, language),
    rows: attributes
      .map((attribute) =>
        rowOf(
          attribute.id,
          sheets.map((sheet) => sheet.lineOf(attribute)),
        ),
      )
      .filter((row) => id === 'key' || row.cells.some((cell) => cell.value !== null)),
  }));
  sections.push({
    id: 'written',
    title: sectionTitle('written', language),
    rows: writtenRows(sheets.map((sheet) => sheet.written)),
  });
  return sections.filter((section) => section.rows.length > 0);
}
