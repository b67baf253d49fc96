import { formatFigure } from '@tajhiz/rules';

export function spellCount(count: number): string {
  return formatFigure(`${count}.00`).slice(0, -3);
}

/** `1 ligne`, `2 lignes`. Each word of the name takes an s. */
export function counted(count: number, name: string): string {
  return `${spellCount(count)} ${count > 1 ? name.replace(/\S+/g, '$&s') : name}`;
}

/** A stored decimal as a field shows it: `1250.00` → `1250,00`. */
export function typedDecimal(decimal: string | null | undefined): string {
  return decimal?.replace('.', ',') ?? '';
}
