import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { wordFailure } from '../words/errors';
import { Remark } from './marks';

interface Props<Data> {
  answer: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A failure shows above what was already loaded, so that an open form keeps what was typed. */
export function Awaited<Data>({ answer, children }: Props<Data>): ReactNode {
  return (
    <>
      {answer.isError && (
        <Remark tone="danger">
          <div className="row spread">
            {wordFailure(answer.error)}
            <button type="button" className="button" onClick={() => void answer.refetch()}>
              Réessayer
            </button>
          </div>
        </Remark>
      )}
      {answer.isLoading && <div className="skeleton" role="status" aria-label="Chargement" />}
      {answer.data !== undefined && children(answer.data)}
    </>
  );
}
