import { useState, type ReactNode } from 'react';
import { QueryView, Screen } from '@/components/ui';
import type { Loadable } from '@/components/ui/QueryView';

interface LoadedForProps<Data> {
  title: string;
  query: Loadable<Data>;
  /** Draws a whole screen, such as a form that starts from the data. */
  children: (data: Data) => ReactNode;
}

/** Stands in for a screen until its data has arrived, and then keeps it through a 401. */
export function LoadedFor<Data>({ title, query, children }: LoadedForProps<Data>): ReactNode {
  const [last, setLast] = useState(query.data);
  if (query.data !== undefined && query.data !== last) setLast(query.data);
  if (last !== undefined) return children(last);
  return (
    <Screen title={title} backTo="/account">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
