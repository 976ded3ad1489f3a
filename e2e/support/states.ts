import {
  choose,
  chooseFile,
  createPhoto,
  downloadFile,
  fill,
  getButton,
  openTab,
  press,
  setOutcome,
} from './preview';

const HOUSEHOLD = 'scenario=household';
const EXTREME = 'scenario=extreme';
const EMPTY = 'scenario=empty';
const UNPRICED = 'scenario=unpriced';
const OPEN_VELVET = 'Open Velvet Lungo';
const OPEN_SHOPPING_LIST = /Open the shopping list/;
const INVALID_ZIP = {
  name: 'notes.zip',
  mimeType: 'application/zip',
  buffer: Buffer.from('notes'),
};

function pressAll(...names) {
  return (page) => press(page, ...names);
}

function runSteps(...steps) {
  return async (page) => {
    for (const step of steps) await step(page);
  };
}

const showTab = (name) => (page) => openTab(page, name);
const select = (name) => (page) => choose(page, name);
const enter = (name, text) => (page) => fill(page, name, text);
const scrollTo = (name) => (page) =>
  getButton(page, name).evaluate((element) => element.scrollIntoView({ block: 'center' }));
const addPhoto = async (page) => chooseFile(page, 'Choose photo', await createPhoto(page));
const pickOwnBackup = async (page) =>
  chooseFile(page, /^Restore from backup/, await downloadFile(page, /^Save a backup/));
const openUnlock = runSteps(pressAll('Add a capsule'), enter('Name', 'Ninth'), pressAll('Save'));

/** Each screen, sheet, dialog and state: its name, the preview's query and the steps to reach it. */
export const STATES = [
  ['today', HOUSEHOLD],
  ['today-empty', EMPTY],
  ['today-extreme', EXTREME],
  ['today-unpriced', UNPRICED],
  ['today-logged', HOUSEHOLD, pressAll(/^Log Napoli Nero/)],
  ['today-stock-zero', EXTREME, pressAll(/, 0 in stock/)],
  ['today-yesterday', HOUSEHOLD, runSteps(pressAll('Logging for Today'), select('Yesterday'))],
  ['today-permission-reason', `${HOUSEHOLD}&notifications=off`],
  [
    'today-permission-refused',
    `${HOUSEHOLD}&notifications=off&prompt=deny`,
    pressAll('Allow alerts'),
  ],
  [
    'today-photo',
    HOUSEHOLD,
    runSteps(
      pressAll(OPEN_VELVET, 'Edit'),
      addPhoto,
      pressAll('Save'),
      (page) => getButton(page, 'Edit').waitFor(),
      pressAll('Back'),
    ),
  ],
  ['sheet-log-date', HOUSEHOLD, pressAll('Logging for Today')],
  ['sheet-date', HOUSEHOLD, pressAll('Logging for Today', 'Pick a date')],
  ['sheet-method', HOUSEHOLD, (page) => getButton(page, /^Log Velvet Lungo/).click({ delay: 700 })],
  ['sheet-cup', HOUSEHOLD, pressAll(/^Edit cup/)],
  ['dialog-delete-cup', HOUSEHOLD, pressAll(/^Edit cup/, 'Delete cup')],
  [
    'dialog-failed-write',
    HOUSEHOLD,
    runSteps((page) => setOutcome(page, 'database', 'failingWrites'), pressAll(/^Log Freddo/)),
  ],

  ['edit-new', EMPTY, pressAll('Add your first capsule')],
  [
    'edit-errors',
    EMPTY,
    runSteps(
      pressAll('Add your first capsule'),
      enter('Name', 'Roma'),
      enter('Pack price', '4.505'),
      enter('Alert threshold', '31'),
      pressAll('Save'),
      (page) => page.getByText('from 1 to 30').scrollIntoViewIfNeeded(),
    ),
  ],
  ['edit-photo', HOUSEHOLD, runSteps(pressAll(OPEN_VELVET, 'Edit'), addPhoto)],
  ['edit-photo-denied', `${EMPTY}&photo=denied`, pressAll('Add your first capsule', 'Take photo')],
  ['edit-end', HOUSEHOLD, runSteps(pressAll(OPEN_VELVET, 'Edit'), scrollTo('Delete capsule'))],
  ['edit-extreme', EXTREME, pressAll(/^Open Limited/, 'Edit')],
  ['sheet-color', EXTREME, pressAll('Add a capsule', 'Custom color')],
  [
    'dialog-discard',
    EMPTY,
    runSteps(pressAll('Add your first capsule'), enter('Name', 'Roma'), pressAll('Back')),
  ],
  ['dialog-delete-capsule', HOUSEHOLD, pressAll(OPEN_VELVET, 'Edit', 'Delete capsule')],

  ['detail', HOUSEHOLD, pressAll(OPEN_VELVET)],
  ['detail-end', HOUSEHOLD, runSteps(pressAll(OPEN_VELVET), scrollTo(/^All .* cups/))],
  ['detail-unpriced', UNPRICED, pressAll(OPEN_VELVET)],
  ['detail-extreme', EXTREME, pressAll(/^Open Limited/)],
  [
    'detail-archived',
    HOUSEHOLD,
    runSteps(
      pressAll(OPEN_VELVET, 'Edit', 'Archive'),
      showTab('Drawer'),
      pressAll(/^Velvet Lungo/),
    ),
  ],
  ['history-cups', HOUSEHOLD, pressAll(OPEN_VELVET, /^All .* cups/)],
  ['history-restocks', HOUSEHOLD, pressAll(OPEN_VELVET, 'All restocks')],
  ['sheet-restock', HOUSEHOLD, pressAll(OPEN_VELVET, 'Add restock')],
  [
    'sheet-restock-errors',
    HOUSEHOLD,
    runSteps(
      pressAll(OPEN_VELVET, /^Edit restock/),
      enter('Packs', '100'),
      enter('Price paid', 'abc'),
      pressAll('Save'),
    ),
  ],
  ['sheet-first-price', UNPRICED, runSteps(showTab('Cost'), pressAll(/^Add price/))],
  ['sheet-rate', HOUSEHOLD, pressAll(OPEN_VELVET, 'Rate')],
  [
    'dialog-reprice',
    UNPRICED,
    runSteps(pressAll(OPEN_VELVET, 'Add restock'), enter('Price paid', '4'), pressAll('Save')),
  ],

  ['drawer', HOUSEHOLD, showTab('Drawer')],
  ['drawer-empty', EMPTY, showTab('Drawer')],
  ['drawer-unrated', UNPRICED, showTab('Drawer')],
  ['drawer-extreme', EXTREME, runSteps(showTab('Drawer'), select('Espresso'))],
  [
    'drawer-no-match',
    EXTREME,
    runSteps(showTab('Drawer'), enter('Search by name or maker', 'tea')),
  ],
  ['cost', HOUSEHOLD, showTab('Cost')],
  ['cost-empty', EMPTY, showTab('Cost')],
  ['cost-unpriced', UNPRICED, showTab('Cost')],
  ['cost-extreme', EXTREME, showTab('Cost')],
  ['rhythm-week', HOUSEHOLD, runSteps(showTab('Rhythm'), pressAll('Previous week'))],
  ['rhythm-day', HOUSEHOLD, runSteps(showTab('Rhythm'), select('Day'))],
  ['rhythm-month', HOUSEHOLD, runSteps(showTab('Rhythm'), select('Month'))],
  [
    'rhythm-year-extreme',
    EXTREME,
    runSteps(showTab('Rhythm'), select('Year'), pressAll('Previous year')),
  ],
  [
    'rhythm-end',
    HOUSEHOLD,
    runSteps(showTab('Rhythm'), (page) =>
      page
        .getByRole('img', { name: /^Share by/ })
        .evaluate((element) => element.scrollIntoView({ block: 'center' })),
    ),
  ],
  ['rhythm-empty', EMPTY, showTab('Rhythm')],

  ['shopping', HOUSEHOLD, pressAll(OPEN_SHOPPING_LIST)],
  [
    'shopping-empty',
    EMPTY,
    runSteps(
      showTab('Drawer'),
      pressAll('Add your first capsule'),
      enter('Name', 'Roma'),
      pressAll('Save', /^Shopping list/),
    ),
  ],
  ['shopping-extreme', EXTREME, pressAll(OPEN_SHOPPING_LIST)],
  ['sheet-capsule-picker', EXTREME, pressAll(OPEN_SHOPPING_LIST, 'Add to the list')],
  ['order', HOUSEHOLD, pressAll(OPEN_SHOPPING_LIST, 'Mark as bought')],
  [
    'order-total',
    HOUSEHOLD,
    runSteps(
      pressAll(OPEN_SHOPPING_LIST, 'Mark as bought'),
      select('One total'),
      enter('Total paid', '40'),
    ),
  ],

  ['settings', HOUSEHOLD, pressAll('Settings')],
  ['settings-end', HOUSEHOLD, runSteps(pressAll('Settings'), scrollTo(/^Export cups/))],
  ['settings-unlocked', `${EXTREME}&notifications=off`, pressAll('Settings')],
  ['sheet-currency', HOUSEHOLD, pressAll('Settings', /^Currency symbol/)],
  ['tile-order', HOUSEHOLD, pressAll('Settings', /^Tile order/)],
  ['tile-order-empty', EMPTY, pressAll('Settings', /^Tile order/)],
  [
    'dialog-restore',
    HOUSEHOLD,
    runSteps(pressAll('Settings'), pickOwnBackup, (page) => getButton(page, 'Restore').waitFor()),
  ],
  [
    'dialog-restored',
    HOUSEHOLD,
    runSteps(pressAll('Settings'), pickOwnBackup, pressAll('Restore'), (page) =>
      getButton(page, 'OK').waitFor(),
    ),
  ],
  [
    'dialog-invalid-backup',
    EMPTY,
    runSteps(
      (page) => chooseFile(page, 'Restore from backup', INVALID_ZIP),
      (page) => getButton(page, 'OK').waitFor(),
    ),
  ],
  [
    'sheet-progress',
    `${EMPTY}&archive=slow`,
    (page) => chooseFile(page, 'Restore from backup', INVALID_ZIP),
  ],
  ['dialog-unlock-lost', `${EXTREME}&purchase=notOwned`],

  ['unlock', HOUSEHOLD, openUnlock],
  ['unlock-loading', `${HOUSEHOLD}&store=slow`, pressAll('Settings', 'See the unlock')],
  ['unlock-unavailable', `${HOUSEHOLD}&store=unavailable`, openUnlock],
  [
    'unlock-pending',
    `${HOUSEHOLD}&store=pending`,
    pressAll('Settings', 'See the unlock', /^Buy for/),
  ],

  ['error-unopenable', 'database=unopenable'],
  ['error-newer', 'database=newer'],
  ['error-rendering', `${HOUSEHOLD}&database=failingReads`],
];
