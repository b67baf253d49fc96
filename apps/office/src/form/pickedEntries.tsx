import { X } from 'lucide-react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useCityNames } from '../api/cityNames';
import type { EntryProps } from './entries';
import { Labelled } from './Labelled';
import { RecordPicker, type PickedKind } from './RecordPicker';

export function PickedEntry({
  name,
  kind,
  disabled,
  ...labelling
}: EntryProps & { kind: PickedKind; disabled?: boolean }): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <Labelled {...labelling} error={fieldState.error?.message}>
      {(control) => (
        <RecordPicker
          {...control}
          {...{ kind, disabled }}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </Labelled>
  );
}

export function CitiesEntry({ name, ...labelling }: EntryProps): ReactElement {
  const { field, fieldState } = useController({ name });
  const ids: string[] = field.value;
  const spell = useCityNames();
  return (
    <Labelled wide {...labelling} error={fieldState.error?.message}>
      {(control) => (
        <div className="row">
          <div className="finder">
            <RecordPicker
              {...control}
              kind="city"
              value=""
              onChange={(id) => id && !ids.includes(id) && field.onChange([...ids, id])}
            />
          </div>
          {ids.map((id) => (
            <button
              key={id}
              type="button"
              className="button chip"
              aria-label={`Retirer ${spell([id])}`}
              onClick={() => field.onChange(ids.filter((other) => other !== id))}
            >
              {spell([id])}
              <X size={14} />
            </button>
          ))}
        </div>
      )}
    </Labelled>
  );
}
