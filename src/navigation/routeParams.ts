import type { ParamListBase } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeTab = 'hosts' | 'sessions' | 'settings';

/** The routes that one area opens in another. An area declares its inner routes in its own file. */
export type EntryRouteParams = {
  Home: { tab: HomeTab; groupId?: string };
  HostEditor: { hostId?: string; groupId?: string };
  Groups: undefined;
  Paywall: undefined;
  /** `tunnelId` is the tunnel that serves `url`. */
  Browser: { url: string; tunnelId?: string };
  Terminal: undefined;
  SshKeys: undefined;
  KeyImport: undefined;
  Files: { hostId: string; path?: string };
  /** Without `file`, shows the active tab. `path` is absolute and `line` starts at 1. */
  Editor: { file?: { hostId: string; path: string; line?: number } };
  AgentChat: { hostId: string; chatId?: string };
  ApiKeys: undefined;
  Search: { hostId: string };
  Git: { hostId: string; path?: string };
  Tunnels: { hostId: string };
  Databases: { hostId: string };
  Panel: { hostId: string };
  Sync: undefined;
};

export type RouteProps<
  Name extends keyof (EntryRouteParams & InnerParams),
  InnerParams extends ParamListBase = {},
> = NativeStackScreenProps<EntryRouteParams & InnerParams, Name>;
