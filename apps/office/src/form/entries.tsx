import type { InputHTMLAttributes, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Labelled, optionsOf, type Labelling } from './Labelled';

export interface EntryProps extends Labelling {
  name: string;
}

type Typing = Pick<
  InputHTMLAttributes<HTMLInputElement>,
  'type' | 'inputMode' | 'autoComplete' | 'readOnly' | 'dir'
>;

export function LineEntry({
  name,
  label,
  hint,
  wide,
  labelUnseen,
  ...typing
}: EntryProps & Typing): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <Labelled {...{ label, hint, wide, labelUnseen }} error={fieldState.error?.message}>
      {(control) => <input autoComplete="off" {...control} {...typing} {...field} />}
    </Labelled>
  );
}

export function TextEntry({ name, ...labelling }: EntryProps): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <Labelled wide {...labelling} error={fieldState.error?.message}>
      {(control) => <textarea rows={3} dir="auto" {...control} {...field} />}
    </Labelled>
  );
}

export function ChoiceEntry({
  name,
  options,
  ...labelling
}: EntryProps & { options: Record<string, string> }): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <Labelled {...labelling} error={fieldState.error?.message}>
      {(control) => (
        <select {...control} {...field}>
          {optionsOf(options)}
        </select>
      )}
    </Labelled>
  );
}

export function TickEntry({ name, label, hint }: EntryProps): ReactElement {
  const { field, fieldState } = useController({ name });
  const { value, ...handlers } = field;
  return (
    <Labelled wide labelUnseen label={label} hint={hint} error={fieldState.error?.message}>
      {({ className, ...control }) => (
        <span className="tick">
          <input type="checkbox" {...control} {...handlers} checked={value} />
          <span aria-hidden onClick={() => field.onChange(!value)}>
            {label}
          </span>
        </span>
      )}
    </Labelled>
  );
}

/** Nothing is deleted, because orders and favorites point at it. */
export function ArchiveEntry({ hint }: { hint: string }): ReactElement {
  return <TickEntry name="active" label="En service" hint={`Décochez pour archiver : ${hint}`} />;
}
