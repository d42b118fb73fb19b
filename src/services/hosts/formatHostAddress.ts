import type { Host } from './hostSchema';

export function formatEndpoint(hostname: string, port: number): string {
  return hostname.includes(':')
    ? `[${hostname}]:${port}`
    : `${hostname}:${port}`;
}

export function formatHostAddress({
  username,
  hostname,
  port,
}: Pick<Host, 'username' | 'hostname' | 'port'>): string {
  return `${username}@${formatEndpoint(hostname, port)}`;
}
