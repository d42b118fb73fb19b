import { z } from 'zod';
import type { DatabaseEngine } from '../../platform/remote/database';
import {
  hostnameFieldSchema,
  portFieldSchema,
  stripInvisibleCharacters,
  toFieldError,
} from '../../utils/fieldSchemas';

const engineSchema = z.enum(['postgres', 'mysql']);
const nameFieldSchema = z.string().overwrite(stripInvisibleCharacters).trim();

export const databaseConnectionSchema = z.object({
  id: z.string(),
  hostId: z.string(),
  engine: engineSchema,
  hostname: z.string(),
  port: z.number().int(),
  /** Empty means none in MySQL, and the one named after the user in PostgreSQL. */
  database: z.string(),
  username: z.string(),
  viaTunnel: z.boolean(),
  createdAt: z.number(),
});

export const databaseFormSchema = z.object({
  engine: engineSchema,
  hostname: hostnameFieldSchema,
  port: portFieldSchema,
  database: nameFieldSchema,
  username: nameFieldSchema.min(1, toFieldError('databaseUsernameRequired')),
  password: z.string(),
  viaTunnel: z.boolean(),
});

export type DatabaseConnection = z.infer<typeof databaseConnectionSchema>;
export type DatabaseConnectionFields = Omit<
  DatabaseConnection,
  'id' | 'createdAt'
>;

export const DEFAULT_DATABASE_PORTS: Record<DatabaseEngine, number> = {
  postgres: 5432,
  mysql: 3306,
};

export function createDatabaseFormValues(
  connection: DatabaseConnection | undefined,
): z.input<typeof databaseFormSchema> {
  return {
    engine: connection?.engine ?? 'postgres',
    hostname: connection?.hostname ?? '127.0.0.1',
    port: String(connection?.port ?? DEFAULT_DATABASE_PORTS.postgres),
    database: connection?.database ?? '',
    username: connection?.username ?? '',
    password: '',
    viaTunnel: connection?.viaTunnel ?? true,
  };
}

export function getConnectionName(connection: DatabaseConnection): string {
  return connection.database || connection.username;
}
