export function HostAgentBadge(_props: { hostId: string }) {
  return null;
}
