import { z } from 'zod';

export const protocolSchema = z.enum(['ssh', 'sftp', 'ftp']);

export const hostSchema = z.object({
  id: z.string(),
  name: z.string(),
  hostname: z.string(),
  port: z.number().int().min(1).max(65535),
  protocol: protocolSchema,
  username: z.string(),
  authMethod: z.enum(['password', 'key']),
  keyId: z.string().nullable(),
  groupId: z.string().nullable(),
  jumpHostId: z.string().nullable(),
  pinned: z.boolean(),
  /** Empty means the home directory. May start with `~`. */
  defaultPath: z.string(),
  keepShellRunning: z.boolean(),
  createdAt: z.number(),
  updatedAt: z.number(),
});

export const hostGroupSchema = z.object({
  id: z.string(),
  name: z.string(),
  sortOrder: z.number().int(),
  updatedAt: z.number(),
});

export type Protocol = z.infer<typeof protocolSchema>;
export type Host = z.infer<typeof hostSchema>;
export type HostFields = Omit<Host, 'id' | 'createdAt' | 'updatedAt'>;
export type HostGroup = z.infer<typeof hostGroupSchema>;

export const DEFAULT_PORTS: Record<Protocol, number> = {
  ssh: 22,
  sftp: 22,
  ftp: 21,
};
