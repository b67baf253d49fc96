import { useQuery } from '@tanstack/react-query';
import { useCombobox } from 'downshift';
import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { api } from '../api/client';
import { TYPING_PAUSE_MS } from '../components/SearchedLedger';
import { wordFailure } from '../words/errors';
import type { ControlAttributes } from './Labelled';

interface Pickable {
  id: string;
  name: string;
}

function source<Row>(
  search: (input: { query: { q: string } }) => Promise<{ items: Row[] }>,
  open: (input: { params: { id: string } }) => Promise<Row | undefined>,
  nameOf: (row: Row) => string,
): { search(q: string): Promise<Pickable[]>; nameOf(id: string): Promise<string> } {
  return {
    search: async (q) =>
      (await search({ query: { q } })).items.map((row) => ({
        id: (row as Pickable).id,
        name: nameOf(row),
      })),
    nameOf: (id) => open({ params: { id } }).then((row) => (row ? nameOf(row) : '')),
  };
}

const SOURCES = {
  vendor: source(api.searchVendors, api.openVendor, ({ name }) => name),
  category: source(api.searchCategories, api.openCategory, ({ path }) => path.join(' › ')),
  product: source(api.searchProducts, api.openProduct, ({ name, brand, model }) =>
    [name, brand, model].filter(Boolean).join(' · '),
  ),
  city: source(
    api.searchCities,
    async ({ params }) => (await api.listCities()).items.find(({ id }) => id === params.id),
    ({ name }) => name,
  ),
};
export type PickedKind = keyof typeof SOURCES;

interface Props extends ControlAttributes {
  kind: PickedKind;
  /** An id, or '' for none. */
  value: string;
  onChange: (id: string) => void;
  disabled?: boolean;
}

/** Chooses one record by searching on the server. Emptying the field chooses none. */
export function RecordPicker({ kind, value, onChange, disabled, ...control }: Props): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const [q] = useDebounce(typed ?? '', TYPING_PAUSE_MS);
  const [isOpen, setOpen] = useState(false);
  const found = useQuery({
    queryKey: ['pick', kind, q],
    queryFn: () => SOURCES[kind].search(q),
    enabled: isOpen,
  });
  const chosen = useQuery({
    queryKey: ['picked', kind, value],
    queryFn: () => SOURCES[kind].nameOf(value),
    enabled: value !== '',
  });
  // Enter must never choose from the answer to an earlier search.
  const items = (q === (typed ?? '') && found.data) || [];
  const { getInputProps, getMenuProps, getItemProps, highlightedIndex } = useCombobox({
    items,
    inputId: control.id,
    inputValue: typed ?? chosen.data ?? '',
    selectedItem: null,
    defaultHighlightedIndex: typed ? 0 : -1,
    onSelectedItemChange: ({ selectedItem }) => selectedItem && onChange(selectedItem.id),
    onIsOpenChange(change) {
      setOpen(change.isOpen);
      if (!change.isOpen) setTyped(null);
    },
  });
  const input = getInputProps({
    ...control,
    disabled,
    'aria-labelledby': undefined,
    onFocus: (event) => event.currentTarget.select(),
    onChange({ currentTarget }) {
      setTyped(currentTarget.value);
      if (currentTarget.value === '') onChange('');
    },
  });
  return (
    <div className="picker">
      <input placeholder="Rechercher" maxLength={100} {...input} />
      <ul {...getMenuProps({ 'aria-label': 'Résultats' })}>
        {isOpen &&
          items.map((item, index) => (
            <li
              key={item.id}
              {...getItemProps({ item, index })}
              aria-selected={index === highlightedIndex}
            >
              {item.name}
            </li>
          ))}
        {isOpen && found.data?.length === 0 && <li className="faint">Aucun résultat</li>}
        {isOpen && found.isError && <li className="faint">{wordFailure(found.error)}</li>}
      </ul>
    </div>
  );
}
