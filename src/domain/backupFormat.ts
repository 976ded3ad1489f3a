import * as v from 'valibot';

import { isLocalDate } from './calendar';
import { UserFacingError } from './errors';
import {
  ALERT_DAYS_RANGE,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PRICE_MINOR,
  PACKS_RANGE,
  PODS_PER_PACK_RANGE,
  STARS_RANGE,
  type IntegerRange,
} from './limits';
import { countCharacters } from './text';
import {
  CAPSULE_STATUSES,
  CAPSULE_TYPES,
  METHODS,
  VERDICTS,
  type Capsule,
  type CupLog,
  type Instant,
  type Rating,
  type Restock,
  type Settings,
} from './types';

const BACKUP_VERSION = 1;

export interface BackupData {
  exportedAt: Instant;
  capsules: Capsule[];
  cupLogs: CupLog[];
  restocks: Restock[];
  ratings: Rating[];
  settings: Omit<Settings, 'unlocked'>;
}

export class InvalidBackupError extends UserFacingError {
  constructor() {
    super('File is not a valid backup');
  }
}

const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
/** The instants that `toISOString` writes with a four-digit year, so that they parse again. */
const INSTANT_RANGE = { min: Date.UTC(1000, 0, 1), max: Date.UTC(10_000, 0, 1) - 1 };
const PLAIN_FILE_NAME = /^(?!\.{1,2}$)[^/\\\p{Cc}]{1,200}$/u;

function createRangeSchema({ min, max }: IntegerRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.safeInteger(), v.minValue(min), v.maxValue(max));
}

/** SQLite truncates text at a NUL character. */
function createStringSchema(minLength: number, maxLength = Infinity): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.minLength(minLength),
    v.excludes('\0'),
    v.check((text) => text.length <= maxLength || countCharacters(text) <= maxLength),
  );
}

const idSchema = createStringSchema(1);
const methodSchema = v.picklist(METHODS);
const amountSchema = createRangeSchema({ min: 0, max: MAX_PRICE_MINOR });
const instantSchema = v.pipe(
  v.string(),
  v.regex(ISO_INSTANT),
  // Date.parse turns 30 February into a day in March. Every month has the days before the 29th.
  v.check((text) => text.slice(8, 10) < '29' || isLocalDate(text.slice(0, 10))),
  v.transform(Date.parse),
  createRangeSchema(INSTANT_RANGE),
);

const capsuleSchema = v.object({
  id: idSchema,
  name: createStringSchema(1, MAX_NAME_LENGTH),
  maker: v.nullable(createStringSchema(0)),
  type: v.picklist(CAPSULE_TYPES),
  defaultMethod: methodSchema,
  color: v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i), v.toUpperCase()),
  photoPath: v.nullable(v.pipe(v.string(), v.regex(PLAIN_FILE_NAME))),
  status: v.picklist(CAPSULE_STATUSES),
  verdict: v.picklist(VERDICTS),
  stock: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  alertDays: createRangeSchema(ALERT_DAYS_RANGE),
  lastAlertAt: v.nullable(instantSchema),
  createdAt: instantSchema,
  sortIndex: v.pipe(v.number(), v.safeInteger()),
});

const cupSchema = v.object({
  id: idSchema,
  capsuleId: v.string(),
  drankAt: instantSchema,
  method: methodSchema,
  costMinor: v.nullable(amountSchema),
  createdAt: instantSchema,
  stockDecremented: v.boolean(),
});

const restockSchema = v.pipe(
  v.object({
    id: idSchema,
    capsuleId: v.string(),
    date: v.pipe(v.string(), v.check(isLocalDate)),
    packs: createRangeSchema(PACKS_RANGE),
    podsPerPack: createRangeSchema(PODS_PER_PACK_RANGE),
    pricePaidMinor: amountSchema,
    pods: v.number(),
  }),
  v.check((restock) => restock.pods === restock.packs * restock.podsPerPack),
);

const ratingSchema = v.object({
  id: idSchema,
  capsuleId: v.string(),
  method: methodSchema,
  stars: createRangeSchema(STARS_RANGE),
  note: createStringSchema(0, MAX_NOTE_LENGTH),
  updatedAt: instantSchema,
});

const versionSchema = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });

/** `settings.unlocked` is left out: a file neither grants nor revokes the unlock. */
const backupSchema: v.GenericSchema<unknown, BackupData> = v.object({
  exportedAt: instantSchema,
  capsules: v.array(capsuleSchema),
  cupLogs: v.array(cupSchema),
  restocks: v.array(restockSchema),
  ratings: v.array(ratingSchema),
  settings: v.object({
    soundOn: v.boolean(),
    alertsOn: v.boolean(),
    currencySymbol: createStringSchema(1),
    defaultAlertDays: createRangeSchema(ALERT_DAYS_RANGE),
  }),
});

function areUnique(keys: string[]): boolean {
  return new Set(keys).size === keys.length;
}

function hasValidKeys({ capsules, cupLogs, restocks, ratings }: BackupData): boolean {
  const capsuleIds = new Set(capsules.map((capsule) => capsule.id));
  return (
    [capsules, cupLogs, restocks, ratings].every((rows) => areUnique(rows.map((row) => row.id))) &&
    [cupLogs, restocks, ratings].every((rows) =>
      rows.every((row) => capsuleIds.has(row.capsuleId)),
    ) &&
    areUnique(ratings.map((rating) => `${rating.method} ${rating.capsuleId}`))
  );
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json.trimStart());
  } catch {
    throw new InvalidBackupError();
  }
}

/** Checks the version, then every row, range and reference of a `data.json`. */
export function parseBackupJson(json: string): BackupData {
  const content = parseJson(json);
  if (!v.is(versionSchema, content)) throw new InvalidBackupError();
  if (content.version > BACKUP_VERSION) throw new UserFacingError('Backup is from a newer version');

  const result = v.safeParse(backupSchema, content, { abortEarly: true });
  if (!result.success || !hasValidKeys(result.output)) throw new InvalidBackupError();
  return result.output;
}

function toIsoText(time: Instant): string {
  return new Date(time).toISOString();
}

export function serializeBackup(data: BackupData): string {
  return JSON.stringify({
    version: BACKUP_VERSION,
    exportedAt: toIsoText(data.exportedAt),
    capsules: data.capsules.map((capsule) => ({
      ...capsule,
      lastAlertAt: capsule.lastAlertAt === null ? null : toIsoText(capsule.lastAlertAt),
      createdAt: toIsoText(capsule.createdAt),
    })),
    cupLogs: data.cupLogs.map((cup) => ({
      ...cup,
      drankAt: toIsoText(cup.drankAt),
      createdAt: toIsoText(cup.createdAt),
    })),
    restocks: data.restocks,
    ratings: data.ratings.map((rating) => ({ ...rating, updatedAt: toIsoText(rating.updatedAt) })),
    settings: data.settings,
  });
}
