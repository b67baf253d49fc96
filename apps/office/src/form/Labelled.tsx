import { useId, type ReactElement, type ReactNode } from 'react';
import { wordFieldError } from '../words/errors';

export interface Labelling {
  label: string;
  hint?: ReactNode;
  wide?: boolean;
  /** For a field in a row whose heading already says it. */
  labelUnseen?: true;
}

export interface ControlAttributes {
  id: string;
  className: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface Props extends Labelling {
  error?: string;
  children: (attributes: ControlAttributes) => ReactNode;
}

export function Labelled({ label, hint, wide, labelUnseen, error, children }: Props): ReactElement {
  const id = useId();
  const noteId = `${id}-note`;
  return (
    <div className={wide ? 'field wide' : 'field'} data-tone="danger">
      <label htmlFor={id} className={labelUnseen && 'unseen'}>
        {label}
      </label>
      {children({
        id,
        className: 'control',
        'aria-invalid': Boolean(error),
        'aria-describedby': noteId,
      })}
      {error ? (
        <span id={noteId} className="toned" role="alert">
          {wordFieldError(error)}
        </span>
      ) : (
        hint && <small id={noteId}>{hint}</small>
      )}
    </div>
  );
}

export function optionsOf(names: Record<string, string>): ReactElement[] {
  return Object.entries(names).map(([value, name]) => (
    <option key={value} value={value}>
      {name}
    </option>
  ));
}
