import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { OpenHostDestination } from '../components/hosts/hostDestination';
import { useServices } from '../hooks/useServices';
import type { ListedSession } from '../services/sessions/createSessionService';
import type { EntryRouteParams } from './routeParams';

const HOST_ROUTES = {
  files: 'Files',
  agent: 'AgentChat',
  edit: 'HostEditor',
  search: 'Search',
  git: 'Git',
  tunnels: 'Tunnels',
  databases: 'Databases',
  panel: 'Panel',
} as const;

type RouteArguments = {
  [Name in keyof EntryRouteParams]: EntryRouteParams[Name] extends undefined
    ? [name: Name]
    : [name: Name, params: EntryRouteParams[Name]];
}[keyof EntryRouteParams];

export function useAppNavigation() {
  const navigation = useNavigation();
  const { terminal } = useServices();

  return useMemo(() => {
    /** Pops back to the route if it is on the stack, so that switching between sessions never grows it. */
    function switchToRoute(...[name, params]: RouteArguments): void {
      navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
    }

    /** Back returns to the current screen. A covered route of the same name is removed first. */
    function openRoute(...[name, params]: RouteArguments): void {
      navigation.dispatch(state => {
        const routes = state.routes.filter(
          (route, index) => route.name !== name || index === state.index,
        );
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        });
      });
      navigation.dispatch(CommonActions.navigate(name, params));
    }

    const openHostDestination: OpenHostDestination = (hostId, destination) => {
      if (destination === 'paywall') {
        openRoute('Paywall');
      } else if (destination === 'terminal') {
        terminal.showHostTerminal(hostId);
        openRoute('Terminal');
      } else {
        openRoute(HOST_ROUTES[destination], { hostId });
      }
    };

    function openSession({ id, hostId, kind, source }: ListedSession): void {
      source.selectSession?.(id);
      const routesByKind: Record<typeof kind, RouteArguments> = {
        terminal: ['Terminal'],
        editor: ['Editor', {}],
        files: ['Files', { hostId }],
        tunnel: ['Tunnels', { hostId }],
        agent: ['AgentChat', { hostId, chatId: id }],
      };
      switchToRoute(...routesByKind[kind]);
    }

    return {
      openRoute,
      switchToRoute,
      openHostDestination,
      openSession,
      goBack: () => navigation.goBack(),
    };
  }, [navigation, terminal]);
}
