import type { ReactElement, ReactNode } from 'react';
import { useParams } from 'react-router';
import { useAnswer, type Answer } from '../api/client';
import { Awaited } from '../components/Awaited';
import { Frame } from './Frame';

type OpenName = 'openVendor' | 'openCategory' | 'openProduct' | 'openOffer' | 'openListing';

interface Props<Name extends OpenName> {
  open: Name;
  above: { to: string; title: string };
  newTitle: string;
  titleOf: (record: Answer<Name>) => string;
  actions?: (record: Answer<Name>) => ReactNode;
  children: (record?: Answer<Name>) => ReactNode;
}

/** The page of one record, or of a new one at `…/new`. */
export function RecordFrame<Name extends OpenName>(props: Props<Name>): ReactElement {
  const { open, above, newTitle, titleOf, actions, children } = props;
  const { id = 'new' } = useParams();
  const answer = useAnswer<OpenName>(open, id === 'new' ? null : { params: { id } });
  const record = answer.data as Answer<Name> | undefined;
  const title = id === 'new' ? newTitle : record ? titleOf(record) : above.title;
  return (
    <Frame key={id} title={title} above={above} actions={record && actions?.(record)}>
      {id === 'new' ? children() : <Awaited answer={answer}>{() => children(record)}</Awaited>}
    </Frame>
  );
}
