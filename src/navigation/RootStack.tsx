import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ComponentType } from 'react';
import type { EntryRouteParams } from './routeParams';
import { agentRoutes } from './routes/agentRoutes';
import { coreRoutes } from './routes/coreRoutes';
import { fileRoutes } from './routes/fileRoutes';
import { keyRoutes } from './routes/keyRoutes';
import { syncRoutes } from './routes/syncRoutes';
import { toolRoutes } from './routes/toolRoutes';

const Stack = createNativeStackNavigator();
const ROUTES = {
  ...coreRoutes,
  ...keyRoutes,
  ...fileRoutes,
  ...agentRoutes,
  ...toolRoutes,
  ...syncRoutes,
};

/** Each host gets its own editor, because an open one may hold unsaved input. */
function getEditedHostId({
  params,
}: {
  params?: EntryRouteParams['HostEditor'];
}) {
  return params?.hostId;
}

export const RootStack = memo(function RootStackContent() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(ROUTES).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          // Each routes file types its own params.
          component={component as ComponentType}
          getId={name === 'HostEditor' ? getEditedHostId : undefined}
          options={{
            animation: name === 'Terminal' ? 'none' : 'slide_from_right',
          }}
        />
      ))}
    </Stack.Navigator>
  );
});
