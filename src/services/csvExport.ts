import Papa from 'papaparse';

import { selectCapsules } from '../database/capsules';
import { selectAllCups } from '../database/cupLogs';
import { selectAllRestocks } from '../database/restocks';
import { selectSettings } from '../database/settings';
import { toLocalDate, toLocalTime } from '../domain/calendar';
import { CAPSULE_TYPE_LABELS, METHOD_LABELS } from '../domain/labels';
import { formatAmount } from '../domain/money';
import type { ExchangeOutcome } from '../platform/files';
import { getToday, type ServiceContext } from './context';
import { resetStagingDirectory, sendFile } from './staging';

export type CsvTable = 'cups' | 'restocks';

type CsvRow = (string | number)[];

/** Excel reads a CSV file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

function buildRows(context: ServiceContext, table: CsvTable, decimalSeparator: string): CsvRow[] {
  const { database } = context;
  const { currencySymbol } = selectSettings(database);
  const capsuleCells = new Map(
    selectCapsules(database).map(({ id, name, maker, type }) => [
      id,
      [name, maker ?? '', CAPSULE_TYPE_LABELS[type]],
    ]),
  );

  function buildMoneyCells(amountMinor: number | null): string[] {
    if (amountMinor === null) return ['', ''];
    return [formatAmount(amountMinor, currencySymbol, decimalSeparator), currencySymbol];
  }

  if (table === 'cups') {
    return [
      ['Date', 'Time', 'Capsule', 'Maker', 'Type', 'Method', 'Cost', 'Currency'],
      ...selectAllCups(database)
        .sort((a, b) => a.drankAt - b.drankAt)
        .map((cup) => [
          toLocalDate(cup.drankAt),
          toLocalTime(cup.drankAt),
          ...(capsuleCells.get(cup.capsuleId) ?? []),
          METHOD_LABELS[cup.method],
          ...buildMoneyCells(cup.costMinor),
        ]),
    ];
  }
  return [
    [
      'Date',
      'Capsule',
      'Maker',
      'Type',
      'Packs',
      'Pods per pack',
      'Pods',
      'Price paid',
      'Currency',
    ],
    ...selectAllRestocks(database)
      .sort((a, b) => Date.parse(a.date) - Date.parse(b.date))
      .map((restock) => [
        restock.date,
        ...(capsuleCells.get(restock.capsuleId) ?? []),
        restock.packs,
        restock.podsPerPack,
        restock.pods,
        ...buildMoneyCells(restock.pricePaidMinor),
      ]),
  ];
}

function buildCsv(context: ServiceContext, table: CsvTable): string {
  // Where the decimal separator is a comma, Excel expects semicolons between the columns.
  const usesDecimalComma = context.platform.device.getPreferences().decimalSeparator === ',';
  const csv = Papa.unparse(buildRows(context, table, usesDecimalComma ? ',' : '.'), {
    delimiter: usesDecimalComma ? ';' : ',',
    escapeFormulae: FORMULA_START,
  });
  return BYTE_ORDER_MARK + csv;
}

/** Writes `table` as a CSV file, oldest row first, and opens the share sheet with it. */
export async function exportCsv(
  context: ServiceContext,
  table: CsvTable,
): Promise<ExchangeOutcome> {
  const csvPath = await context.fileQueue.enqueue(async () => {
    const directory = await resetStagingDirectory(context, 'export');
    const path = `${directory}/tazzina-${table}-${getToday(context)}.csv`;
    await context.platform.fileSystem.writeText(path, buildCsv(context, table));
    return path;
  });
  return sendFile(context, 'share', csvPath, 'text/csv');
}
