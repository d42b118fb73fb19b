export function ConnectionBanner(_props: { hostId: string }) {
  return null;
}
