import Papa from 'papaparse';

import { exportCsv } from '../../src/services/csvExport';
import { logCup } from '../../src/services/cups';
import { updateSettings } from '../../src/services/settings';
import { addCapsule, addPack, openContext } from '../support/fixtures';
import { createTestPlatform } from '../support/testPlatform';
import { logCupsAt } from './helpers';

let context;

beforeEach(() => {
  context = openContext();
});

/** The exported lines, without the byte order mark. */
async function exportLines(table) {
  await exportCsv(context, table);
  return Buffer.from(context.platform.sentFiles.pop().bytes).toString().slice(1).split('\r\n');
}

async function exportNameCell(name) {
  logCup(context, await addCapsule(context, { name }));
  const [, line] = await exportLines('cups');
  return Papa.parse(line, { delimiter: ',' }).data[0][2];
}

test('cups have local dates and times and plain amounts, oldest first', async () => {
  const id = await addCapsule(context, {
    maker: 'Aurora',
    podsPerPack: 1,
    packPriceMinor: 123_450,
  });
  logCupsAt(context, id, '2027-01-11T23:30Z');
  logCup(context, id, { date: '2027-01-10', method: 'milk' });

  expect(await exportLines('cups')).toEqual([
    'Date,Time,Capsule,Maker,Type,Method,Cost,Currency',
    '2027-01-10,12:00,Velvet Lungo,Aurora,Genuine,With milk,1234.50,€',
    '2027-01-12,00:30,Velvet Lungo,Aurora,Genuine,Espresso,1234.50,€',
  ]);
});

test('an unpriced cup has an empty cost', async () => {
  logCup(context, await addCapsule(context));

  expect((await exportLines('cups'))[1]).toMatch(/,Espresso,,$/);
});

test('restocks have their quantities and prices, oldest first', async () => {
  const id = await addCapsule(context);
  addPack(context, id, 0);
  addPack(context, id, 1205, { date: '2026-12-31', packs: 3 });

  expect(await exportLines('restocks')).toEqual([
    'Date,Capsule,Maker,Type,Packs,Pods per pack,Pods,Price paid,Currency',
    '2026-12-31,Velvet Lungo,,Genuine,3,10,30,12.05,€',
    '2027-01-11,Velvet Lungo,,Genuine,1,10,10,0.00,€',
  ]);
});

test('a locale with a decimal comma gets semicolons', async () => {
  context = openContext(createTestPlatform({ preferences: { decimalSeparator: ',' } }));
  addPack(context, await addCapsule(context), 450);

  expect((await exportLines('restocks'))[1]).toBe(
    '2027-01-11;Velvet Lungo;;Genuine;1;10;10;4,50;€',
  );
});

test('a currency without decimals has whole amounts', async () => {
  updateSettings(context, { currencySymbol: '¥' });
  addPack(context, await addCapsule(context), 980_00);

  expect((await exportLines('restocks'))[1]).toMatch(/,980,¥$/);
});

test('the file starts with the UTF-8 byte order mark that Excel needs', async () => {
  await exportCsv(context, 'cups');

  const [{ bytes, name, mimeType }] = context.platform.sentFiles;
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect([name, mimeType]).toEqual(['tazzina-cups-2027-01-11.csv', 'text/csv']);
});

test.each(['Café Crème', '深煎りエスプレッソ', 'The "Big" One, dark; strong'])(
  'the name %s is read back unchanged',
  async (name) => {
    expect(await exportNameCell(name)).toBe(name);
  },
);

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1'])('the name %s stays text', async (name) => {
  expect(await exportNameCell(name)).toBe(`'${name}`);
});
