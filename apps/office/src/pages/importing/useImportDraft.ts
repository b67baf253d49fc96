import {
  importChoices,
  PRICE_LIST_LIMITS,
  type ColumnRole,
  type ImportPreview,
  type ImportProgress,
  type RowCounts,
} from '@tajhiz/contract/office';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { z } from 'zod';
import { api } from '../../api/client';
import { bytesOf, sendPriceList } from '../../api/uploads';
import { TYPING_PAUSE_MS } from '../../components/SearchedLedger';

export type ChoiceName =
  'encoding' | 'sheet' | 'headerRow' | 'category' | 'vat' | 'stock' | 'delay';

export interface ImportDraft {
  choices: Partial<Record<ChoiceName, string>>;
  errorOf: (name: ChoiceName) => string | undefined;
  choose: (name: ChoiceName, value: string) => void;
  roles: Record<number, ColumnRole>;
  assign: (index: number, role: ColumnRole) => void;
  preview: UseQueryResult<ImportPreview>;
  /** The preview on the screen is that of the present choices. */
  isCurrent: boolean;
  commit: UseMutationResult<RowCounts, Error, void>;
  progress?: ImportProgress;
}

/** One file on its way in. The server keeps nothing between two previews, so each sends the file. */
export function useImportDraft(vendorId: string, file: File): ImportDraft {
  const [choices, setChoices] = useState<ImportDraft['choices']>({});
  const [roles, setRoles] = useState<ImportDraft['roles']>({});
  const [progress, setProgress] = useState<ImportProgress>();
  const [bytes] = useState(() => bytesOf(file, PRICE_LIST_LIMITS.bytes));
  const wanted = useMemo(
    () => ({
      ...Object.fromEntries(Object.entries(choices).filter(([, value]) => value)),
      column: Object.entries(roles).map(([index, role]) => `${Number(index) + 1}=${role}`),
    }),
    [choices, roles],
  );
  const [query] = useDebounce(wanted, TYPING_PAUSE_MS);
  const issues = importChoices.safeParse(query).error?.issues ?? [];

  const preview = useQuery({
    queryKey: ['preview', vendorId, file.name, file.lastModified, query],
    queryFn: async ({ signal }) =>
      api.previewPriceList({
        params: { id: vendorId },
        query: query as z.input<typeof importChoices>,
        body: await bytes,
        signal,
      }),
    enabled: issues.length === 0,
    placeholderData: keepPreviousData,
  });
  const commit = useMutation({
    async mutationFn() {
      setProgress(undefined);
      const skipRefused = String(Boolean(preview.data?.counts.refused));
      return sendPriceList(vendorId, await bytes, { ...query, skipRefused }, setProgress);
    },
    onError: () => void preview.refetch(),
  });

  return {
    choices,
    roles,
    preview,
    commit,
    progress,
    isCurrent: query === wanted && preview.isSuccess && !preview.isPlaceholderData,
    errorOf: (name) => issues.find(({ path }) => path[0] === name)?.message,
    choose(name, value) {
      // Another sheet has other columns.
      if (name === 'sheet' || name === 'headerRow') setRoles({});
      setChoices({ ...choices, ...(name === 'sheet' && { headerRow: undefined }), [name]: value });
    },
    assign: (index, role) => setRoles({ ...roles, [index]: role }),
  };
}
