import {z} from 'zod';

/** How a value is stored on the phone. */
export interface StorageFormat<Value> {
  version: number;
  schema: z.ZodType<Value>;
  /** Converts data written under an earlier `version` to the current shape. */
  migrateData?: (data: unknown, storedVersion: number) => unknown;
}

const envelopeSchema = z.object({version: z.int(), data: z.unknown()});

export function encodeVersionedJson<Value>(format: StorageFormat<Value>, data: Value): string {
  return JSON.stringify({version: format.version, data});
}

/** Throws when `text` is not valid for `format`. */
export function decodeVersionedJson<Value>(format: StorageFormat<Value>, text: string): Value {
  const {version, data} = envelopeSchema.parse(JSON.parse(text));
  return format.schema.parse(version < format.version && format.migrateData ? format.migrateData(data, version) : data);
}
