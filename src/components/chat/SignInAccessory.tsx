export function SignInAccessory(_props: {
  tabId: string;
  onOpenUrl(url: string): void;
  onDone(): void;
}) {
  return null;
}
