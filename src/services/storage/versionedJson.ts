import { z } from 'zod';
import type { UnreadableRecord, VersionedFormat } from './types';

export type DecodeResult<T> =
  | { success: true; data: T }
  | { success: false; reason: UnreadableRecord['reason'] };

const envelopeSchema = z.object({
  version: z.number().int().min(1),
  data: z.unknown(),
});

function getCurrentVersion<T>({ migrations = [] }: VersionedFormat<T>): number {
  return migrations.length + 1;
}

export function encodeVersionedJson<T>(
  format: VersionedFormat<T>,
  data: T,
): string {
  return JSON.stringify({ version: getCurrentVersion(format), data });
}

export function decodeVersionedJson<T>(
  format: VersionedFormat<T>,
  json: string,
): DecodeResult<T> {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(json));
    if (envelope.version > getCurrentVersion(format)) {
      return { success: false, reason: 'newerVersion' };
    }
    const pendingMigrations = (format.migrations ?? []).slice(
      envelope.version - 1,
    );
    const migrated = pendingMigrations.reduce(
      (data, migrate) => migrate(data),
      envelope.data,
    );
    return { success: true, data: format.schema.parse(migrated) };
  } catch {
    return { success: false, reason: 'invalid' };
  }
}
