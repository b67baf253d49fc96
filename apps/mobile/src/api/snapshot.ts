import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** The cache as JSON: the most recently fetched queries that fit, and none older than `since`. */
export function writeSnapshot(client: PersistedClient, since: number, limit: number): string {
  const newestFirst = client.clientState.queries
    .filter(({ state }) => state.dataUpdatedAt >= since)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);

  const kept: string[] = [];
  let room = limit;
  for (const query of newestFirst) {
    // A failure belongs to the run that met it: the next start tries again.
    const settled = {
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      fetchFailureReason: null,
    };
    const text = JSON.stringify({ ...query, state: { ...query.state, ...settled } });
    if (text.length > room) continue;
    room -= text.length;
    kept.push(text);
  }

  const head = `"timestamp":${client.timestamp},"buster":${JSON.stringify(client.buster)}`;
  return `{${head},"clientState":{"mutations":[],"queries":[${kept.join(',')}]}}`;
}
