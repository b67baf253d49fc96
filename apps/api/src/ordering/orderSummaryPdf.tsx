/** An order's summary for the buyer's records. It is not an invoice: only the vendor issues one. */
import { View } from '@react-pdf/renderer';
import type { OrderSlip } from '@tajhiz/contract';
import {
  formatFigure,
  formatMad,
  formatPhone,
  formatRib,
  inLanguage,
  isolateLtr,
  isolatePhones,
  spellDate,
  spellPercent,
  vatShares,
  type Language,
} from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { Across, Heading, INKS, renderPaper, RULED, Words } from '../pdf/paper';
import { PAYMENT_WORDS, STATUS_WORDS, SUMMARY_WORDS } from './orderWords';

interface Printed {
  order: OrderSlip;
  language: Language;
}

const HALF = { width: 247 };
/** Item, quantity, unit price, rate and total. With their gaps they fill the page's 507 points. */
const COLUMNS = [193, 36, 88, 42, 100];

function Parties({ order, language }: Printed): ReactNode {
  const words = SUMMARY_WORDS[language];
  const { businessName, buyerName, ice, phone, vendorRib, trackingNumber } = order;
  const payable = order.status !== 'cancelled' && order.status !== 'rejected';
  const address = order.addressSnapshot?.split('\n') ?? [];
  return (
    <>
      <Across>
        <View style={HALF}>
          <Heading>{words.buyer}</Heading>
          <Words voice="strong" style={{ marginTop: 4 }}>
            {businessName ?? ''}
          </Words>
          {ice ? <Words voice="figure">{`ICE ${ice}`}</Words> : null}
          {buyerName ? <Words>{buyerName}</Words> : null}
          {phone ? <Words voice="code">{formatPhone(phone)}</Words> : null}
        </View>
        <View style={HALF}>
          <Heading>{words.vendor}</Heading>
          <Words voice="strong" style={{ marginTop: 4 }}>
            {order.vendorName}
          </Words>
          <Words>{PAYMENT_WORDS[order.paymentMethod][language]}</Words>
          {vendorRib && payable ? (
            <Words voice="code">{`RIB ${formatRib(vendorRib)}`}</Words>
          ) : null}
        </View>
      </Across>
      <Heading>{words.delivery}</Heading>
      <View style={{ marginTop: 4 }}>
        {address.map((line, index) => (
          <Words key={index}>{isolatePhones(line)}</Words>
        ))}
        {trackingNumber ? <Words>{words.tracking(isolateLtr(trackingNumber))}</Words> : null}
      </View>
    </>
  );
}

function TableRow({ cells, isHeader }: { cells: string[]; isHeader?: true }): ReactNode {
  return (
    <Across style={{ ...RULED, alignItems: 'center' }}>
      {cells.map((cell, index) => (
        <Words
          key={index}
          voice={isHeader ? 'small' : index === 0 ? 'body' : 'code'}
          align={index === 0 ? 'start' : 'end'}
          style={{ width: COLUMNS[index] }}
        >
          {cell}
        </Words>
      ))}
    </Across>
  );
}

function Totals({ order, language }: Printed): ReactNode {
  const words = SUMMARY_WORDS[language];
  const amount = (label: string, mad: string, isTotal = false): ReactNode => (
    <Across key={label} style={{ paddingVertical: 2.5, justifyContent: 'flex-end' }}>
      <Words voice={isTotal ? 'strong' : 'body'} align="end" style={{ width: 200 }}>
        {label}
      </Words>
      <Words voice={isTotal ? 'figure' : 'code'} align="end" style={{ width: 130 }}>
        {formatMad(mad, language)}
      </Words>
    </Across>
  );
  return (
    <View wrap={false} style={{ marginTop: 8 }}>
      {vatShares(order.lines).flatMap(({ vatPercent, beforeVatMad, vatMad }) => {
        const rate = isolateLtr(spellPercent(vatPercent));
        return [amount(words.beforeVat(rate), beforeVatMad), amount(words.vat(rate), vatMad)];
      })}
      {amount(words.deliveryFee, order.deliveryFeeMad)}
      <View style={{ marginTop: 4, borderTopWidth: 1, borderColor: INKS.ink }}>
        {amount(words.total, order.totalMad, true)}
      </View>
    </View>
  );
}

export function renderOrderSummary(
  order: OrderSlip,
  language: Language,
  issuedAt: Date,
): Promise<Uint8Array> {
  const words = SUMMARY_WORDS[language];
  const title = words.title(order.number);
  const placed = words.placed(spellDate(order.createdAt, language, 'day'));
  const status = words.status(STATUS_WORDS[order.status][language]);
  const content = (
    <>
      <Words voice="title">{title}</Words>
      <Words ink={INKS.inkSoft}>{`${placed} · ${status}`}</Words>
      <Parties order={order} language={language} />
      <Heading>{words.items}</Heading>
      <TableRow isHeader cells={words.columns} />
      {order.lines.map((line) => (
        <TableRow
          key={line.id}
          cells={[
            inLanguage(language, line.productName, line.productNameAr),
            String(line.quantity),
            formatFigure(line.unitPriceMad),
            spellPercent(line.vatPercent),
            formatFigure(line.lineTotalMad),
          ]}
        />
      ))}
      <Totals order={order} language={language} />
    </>
  );
  const footer = words.footer(order.number, spellDate(issuedAt, language, 'day'));
  return renderPaper({ language, kind: words.kind, title, footer, issuedAt, content });
}
