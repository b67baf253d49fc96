import { CallFailure, fillPath, refusalReply, toCallFailure } from '@tajhiz/contract';
import {
  officeRoutes,
  type ImportEvent,
  type ImportProgress,
  type RowCounts,
} from '@tajhiz/contract/office';
import { api, useAdmission } from './client';

/** Refuses here, so that nobody waits for an upload that the server will turn down. */
export async function bytesOf(file: File, limit: number): Promise<Uint8Array> {
  if (file.size > limit) throw new CallFailure(413, { code: 'body_too_large', message: file.name });
  return new Uint8Array(await file.arrayBuffer());
}

export async function downloadPriceList(vendor: { id: string; name: string }): Promise<void> {
  const bytes = await api.exportPriceList({ params: { id: vendor.id } });
  const href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  Object.assign(document.createElement('a'), {
    href,
    download: `Tarif ${vendor.name}.xlsx`,
  }).click();
  URL.revokeObjectURL(href);
}

/** Uses fetch, because the caller hands over an answer only once it is whole. */
export async function sendPriceList(
  vendorId: string,
  file: Uint8Array,
  query: Record<string, string | string[]>,
  onProgress: (progress: ImportProgress) => void,
): Promise<RowCounts> {
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, values]) =>
      [values].flat().map((value) => [name, value]),
    ),
  );
  const response = await fetch(
    `${fillPath(officeRoutes.importPriceList.path, { id: vendorId })}?${search}`,
    {
      method: 'POST',
      body: file as Uint8Array<ArrayBuffer>,
      headers: {
        authorization: `Bearer ${useAdmission.getState().token}`,
        'content-type': 'application/octet-stream',
      },
    },
  );
  if (!response.ok || !response.body) {
    throw new CallFailure(response.status, refusalReply.parse(await response.json()));
  }
  const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
  let unfinished = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (unfinished + chunk.value).split('\n');
    unfinished = lines.pop() ?? '';
    for (const event of lines.map((line) => JSON.parse(line) as ImportEvent)) {
      if ('imported' in event) return event.imported;
      if ('refusal' in event) throw new CallFailure(500, event.refusal);
      onProgress(event);
    }
  }
  throw toCallFailure(undefined);
}
