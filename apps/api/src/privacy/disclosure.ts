/** What opens a door, or serves only the software. */
const WITHHELD = new Set(['authId', 'userId', 'byUserId', 'sendKey', 'searchText', 'lastLineId']);

export function disclosed(row: object): Record<string, unknown> {
  const shown: Record<string, unknown> = {};
  for (const [column, value] of Object.entries(row))
    if (!WITHHELD.has(column)) shown[column] = value;
  return shown;
}
