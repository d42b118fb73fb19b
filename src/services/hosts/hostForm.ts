import { z } from 'zod';
import {
  hostnameFieldSchema,
  portFieldSchema,
  stripInvisibleCharacters,
  toFieldError,
} from '../../utils/fieldSchemas';
import {
  DEFAULT_PORTS,
  hostSchema,
  type Host,
  type Protocol,
} from './hostSchema';
import type { HostAddress } from './parseHostAddress';

export const hostFormSchema = hostSchema
  .pick({
    protocol: true,
    authMethod: true,
    keyId: true,
    groupId: true,
    jumpHostId: true,
    keepShellRunning: true,
  })
  .extend({
    name: z.string().trim().max(253, toFieldError('hostFieldTooLong')),
    hostname: hostnameFieldSchema,
    port: portFieldSchema,
    username: z
      .string()
      .overwrite(stripInvisibleCharacters)
      .trim()
      .min(1, toFieldError('hostUsernameRequired'))
      .max(253, toFieldError('hostFieldTooLong')),
    /** Not trimmed, because spaces can be part of a password. */
    password: z.string(),
    defaultPath: z
      .string()
      .trim()
      .max(1024, toFieldError('hostDefaultPathTooLong')),
  })
  .refine(form => form.authMethod === 'password' || form.keyId !== null, {
    ...toFieldError('hostKeyRequired'),
    path: ['keyId'],
  })
  .transform(({ password, ...form }) => ({
    password: form.authMethod === 'password' ? password : '',
    fields: {
      ...form,
      name: form.name || form.hostname,
      keyId: form.authMethod === 'key' ? form.keyId : null,
      jumpHostId: form.protocol === 'ftp' ? null : form.jumpHostId,
    },
  }));

export type HostFormValues = z.input<typeof hostFormSchema>;
export type HostFormOutput = z.output<typeof hostFormSchema>;

export function createHostFormValues(
  host: Host | undefined,
  groupId?: string,
): HostFormValues {
  return {
    name: host?.name ?? '',
    hostname: host?.hostname ?? '',
    port: String(host?.port ?? DEFAULT_PORTS.ssh),
    protocol: host?.protocol ?? 'ssh',
    username: host?.username ?? '',
    authMethod: host?.authMethod ?? 'password',
    password: '',
    keyId: host?.keyId ?? null,
    groupId: host?.groupId ?? groupId ?? null,
    jumpHostId: host?.jumpHostId ?? null,
    defaultPath: host?.defaultPath ?? '',
    keepShellRunning: host?.keepShellRunning ?? false,
  };
}

/** The port follows the protocol unless the user has set a custom one. FTP has no key login. */
export function applyProtocol(
  values: HostFormValues,
  protocol: Protocol,
): HostFormValues {
  const hasCustomPort = !['', String(DEFAULT_PORTS[values.protocol])].includes(
    values.port.trim(),
  );
  return {
    ...values,
    protocol,
    port: hasCustomPort ? values.port : String(DEFAULT_PORTS[protocol]),
    authMethod: protocol === 'ftp' ? 'password' : values.authMethod,
  };
}

export function applyAddress(
  formValues: HostFormValues,
  address: HostAddress,
): HostFormValues {
  const values = applyProtocol(
    formValues,
    address.protocol ?? formValues.protocol,
  );
  return {
    ...values,
    hostname: address.hostname,
    port: address.port ?? values.port,
    username: address.username ?? values.username,
    authMethod: address.password ? 'password' : values.authMethod,
    password: address.password ?? values.password,
    defaultPath: address.defaultPath ?? values.defaultPath,
  };
}
