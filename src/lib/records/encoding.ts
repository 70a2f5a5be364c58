import { clamp } from 'es-toolkit/math';

export type DocumentFields = Record<string, unknown>;

const INSTANT_FIELD_NAMES = [
  'availableAt',
  'createdAt',
  'endsAt',
  'pushedAt',
  'sendAt',
  'sentAt',
  'startsAt',
  'updatedAt',
];
/** A Timestamp can be later than this, but a `LocalDate` cannot have a five-digit year. */
const MAX_INSTANT = Date.parse('9999-01-01');

/** Converts the Timestamps of a document from either Firestore SDK to epoch milliseconds. */
export function decodeInstants<TRecord>(documentFields: DocumentFields): TRecord {
  const record = { ...documentFields };
  for (const fieldName of INSTANT_FIELD_NAMES) {
    const timestamp = record[fieldName] as { toMillis?(): number } | null | undefined;
    if (timestamp?.toMillis) record[fieldName] = clamp(timestamp.toMillis(), 0, MAX_INSTANT);
  }
  return record as TRecord;
}

/** Omits `kind`, and converts instants to Dates, which both Firestore SDKs store as Timestamps. */
export function encodeRecord(record: object): DocumentFields {
  const documentFields: DocumentFields = { ...record };
  delete documentFields.kind;
  for (const fieldName of INSTANT_FIELD_NAMES) {
    const instant = documentFields[fieldName];
    if (typeof instant === 'number') documentFields[fieldName] = new Date(instant);
  }
  return documentFields;
}
