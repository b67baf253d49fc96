import { foldText } from '@tajhiz/rules';
import type { SpecLine, SpecSection } from '@tajhiz/specs';

const SHOWN_FOLDED = 8;
/** A table is not folded to hide just a few lines. */
export const LONG_TABLE = 13;

export function countLines(sections: SpecSection[]): number {
  return sections.reduce((count, { lines }) => count + lines.length, 0);
}

function keeping(
  sections: SpecSection[],
  keeps: (line: SpecLine, section: SpecSection) => boolean,
): SpecSection[] {
  return sections
    .map((section) => ({ ...section, lines: section.lines.filter((line) => keeps(line, section)) }))
    .filter(({ lines }) => lines.length > 0);
}

export function folded(sections: SpecSection[]): SpecSection[] {
  const first = new Set(sections.flatMap(({ lines }) => lines).slice(0, SHOWN_FOLDED));
  return keeping(sections, (line) => first.has(line));
}

/** The lines that hold every typed word, in their label, their value or their group's title. */
export function matching(sections: SpecSection[], typed: string): SpecSection[] {
  const words = foldText(typed).split(' ');
  return keeping(sections, ({ label, value, remark }, { title }) => {
    const text = foldText([title, label, value, remark].join(' ')).replaceAll(' ', '');
    return words.every((word) => text.includes(word));
  });
}
