import { unparse } from 'papaparse';
import { toDecimal } from '../money';
import { ledgerPageOfHost } from '../queries/hosting';
import type { Query } from '../queries/query';
import type { LedgerEntry, PaymentPurpose } from '../records/payments';
import { dayOf } from '../zones';

const columns = [
  'date',
  'trip',
  'car',
  'kind',
  'paid',
  'refunded',
  'platform',
  'host',
  'currency',
] as const;

type Style = {
  headings: Record<(typeof columns)[number], string>;
  kinds: Record<PaymentPurpose | 'refund', string>;
  /** By vehicle id. */
  carLabels: Record<string, string>;
  decimalMark: string;
  zone: string;
};

/** What a spreadsheet would run as a formula. A negative amount is not. */
const FORMULA = /^(?!-\d+([.,]\d+)?$)\s*[=+\-@＝＋－＠]/;
/** A spreadsheet set to another separator would start a new cell at these. */
const CELL_BREAKS = /[,;\t\r\n]+/g;
/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Every entry of a statement, however many pages that takes. */
export async function readStatement(
  list: (query: Query<'ledger'>) => Promise<LedgerEntry[]>,
  scope: Parameters<typeof ledgerPageOfHost>[0],
  pageSize = 500,
) {
  const entries: LedgerEntry[] = [];
  for (;;) {
    const page = await list(ledgerPageOfHost(scope, entries.at(-1), pageSize));
    entries.push(...page);
    if (page.length < pageSize) {
      return entries;
    }
  }
}

export function statementCsv(entries: LedgerEntry[], style: Style) {
  const usesComma = style.decimalMark === ',';
  const rows = entries.map(entry => {
    const amount = (minor: number) =>
      toDecimal(minor, entry.currency).replace('.', usesComma ? ',' : '.');
    return {
      date: dayOf(entry.at, style.zone),
      // An id such as 12e5 would be read as a number.
      trip: `#${entry.bookingId}`,
      car: (style.carLabels[entry.vehicleId] ?? '').replace(CELL_BREAKS, ' '),
      kind: style.kinds[entry.refunded > 0 ? 'refund' : entry.purpose],
      paid: amount(entry.paid),
      refunded: amount(entry.refunded),
      platform: amount(entry.platform),
      host: amount(entry.host),
      currency: entry.currency,
    };
  });
  const table = [style.headings, ...rows].map(row =>
    columns.map(column => row[column]),
  );
  const delimiter = usesComma ? ';' : ',';
  return (
    BYTE_ORDER_MARK + unparse(table, { delimiter, escapeFormulae: FORMULA })
  );
}
