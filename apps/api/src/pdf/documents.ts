/** Every PDF. The library is large and slow, so only the thread of `printPdf` loads this module. */
import { renderDataSheet } from '../datasheet/dataSheetDocument';
import { renderOrderSummary } from '../ordering/orderSummaryPdf';

const RENDERERS = { dataSheet: renderDataSheet, orderSummary: renderOrderSummary };

export type DocumentName = keyof typeof RENDERERS;
export type Particulars = { [Name in DocumentName]: Parameters<(typeof RENDERERS)[Name]> };

type Renderers = { [Name in DocumentName]: (...given: Particulars[Name]) => Promise<Uint8Array> };

export default function drawDocument<Name extends DocumentName>(task: {
  name: Name;
  particulars: Particulars[Name];
}): Promise<Uint8Array> {
  const renderers: Renderers = RENDERERS;
  return renderers[task.name](...task.particulars);
}
