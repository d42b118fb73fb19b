import { z } from 'zod';
import { FORWARD_ADDRESS } from '../../platform/remote/forward';
import {
  createPortFieldSchema,
  hostnameFieldSchema,
  portFieldSchema,
} from '../../utils/fieldSchemas';
import { formatAddress } from '../../utils/formatAddress';

/** Lower ports are privileged. */
const MIN_LOCAL_PORT = 1024;
const HTTPS_PORTS = [443, 8443];

export const tunnelSchema = z.object({
  id: z.string(),
  hostId: z.string(),
  localPort: z.number().int().min(MIN_LOCAL_PORT).max(65535),
  remoteHost: z.string(),
  remotePort: z.number().int().min(1).max(65535),
});

export const tunnelFormSchema = z.object({
  localPort: createPortFieldSchema(MIN_LOCAL_PORT, 'tunnelPortInvalid'),
  remoteHost: hostnameFieldSchema,
  remotePort: portFieldSchema,
});

export type Tunnel = z.infer<typeof tunnelSchema>;

export function formatTunnel(tunnel: Tunnel): string {
  const target = { hostname: tunnel.remoteHost, port: tunnel.remotePort };
  return `${tunnel.localPort} → ${formatAddress(target)}`;
}

export function getTunnelUrl({ localPort, remotePort }: Tunnel): string {
  const scheme = HTTPS_PORTS.includes(remotePort) ? 'https' : 'http';
  return `${scheme}://${FORWARD_ADDRESS}:${localPort}/`;
}
