const INSTANT_FIELD_NAMES = [
  'availableAt',
  'createdAt',
  'endsAt',
  'pushedAt',
  'sentAt',
  'startsAt',
  'updatedAt',
];

type DocumentFields = Record<string, unknown>;

/** Converts a Firestore document's Timestamps, from either SDK, to epoch milliseconds. */
export function decodeInstants<TRecord>(documentFields: DocumentFields): TRecord {
  const record = { ...documentFields };
  for (const fieldName of INSTANT_FIELD_NAMES) {
    const timestamp = record[fieldName] as { toMillis?(): number } | null | undefined;
    if (timestamp?.toMillis) record[fieldName] = timestamp.toMillis();
  }
  return record as TRecord;
}

/** Converts epoch milliseconds to Dates, which both Firestore SDKs store as Timestamps. */
export function encodeInstants(record: object): DocumentFields {
  const documentFields: DocumentFields = { ...record };
  for (const fieldName of INSTANT_FIELD_NAMES) {
    const instant = documentFields[fieldName];
    if (typeof instant === 'number') documentFields[fieldName] = new Date(instant);
  }
  return documentFields;
}
