export function SyncSettingsSection(_props: { onOpenSync(): void }) {
  return null;
}
