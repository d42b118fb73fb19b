/** What a host card can open. */
export type HostDestination =
  | 'terminal'
  | 'files'
  | 'agent'
  | 'edit'
  | 'search'
  | 'git'
  | 'tunnels'
  | 'databases'
  | 'panel'
  | 'paywall';

export type OpenHostDestination = (
  hostId: string,
  destination: HostDestination,
) => void;
