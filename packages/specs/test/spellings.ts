import { readFileSync } from 'node:fs';

const typed = (text) => (/^(-?[\d.]+|true|false)$/.test(text) ? JSON.parse(text) : text);

/** The cases of a file whose lines are `label | value | fact=value; …`. */
export function spellingsIn(file) {
  const lines = readFileSync(file, 'utf8').split('\n');
  return lines
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => {
      const [key, value, facts] = line.split('|').map((cell) => cell.trim());
      const pairs = facts
        .split('; ')
        .filter(Boolean)
        .map((fact) => fact.split('='));
      // A climate class is a name, though it looks like a number.
      const read = pairs.map(([id, text]) => [id, id === 'climateClass' ? text : typed(text)]);
      return { key, value, facts: Object.fromEntries(read) };
    });
}
