import type { ReactElement } from 'react';

interface Props {
  options: Record<string, string>;
  value: string;
  onChange: (value: string) => void;
}

export function Toggles({ options, value, onChange }: Props): ReactElement {
  return (
    <div className="row" role="group" aria-label="Filtre">
      {Object.entries(options).map(([option, name]) => (
        <button
          key={option}
          type="button"
          className="button chip"
          aria-pressed={option === value}
          onClick={() => onChange(option)}
        >
          {name}
        </button>
      ))}
    </div>
  );
}
