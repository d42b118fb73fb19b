import { agents, agentsErrors } from './agents';
import { chat, chatErrors } from './chat';
import { common, commonErrors } from './common';
import { connections, connectionsErrors } from './connections';
import { databases, databasesErrors } from './databases';
import { editor, editorErrors } from './editor';
import { files, filesErrors } from './files';
import { git, gitErrors } from './git';
import { hosts, hostsErrors } from './hosts';
import { keys, keysErrors } from './keys';
import { lock, lockErrors } from './lock';
import { panel, panelErrors } from './panel';
import { plan, planErrors } from './plan';
import { search, searchErrors } from './search';
import { sessions } from './sessions';
import { settings, settingsErrors } from './settings';
import { shells, shellsErrors } from './shells';
import { sync, syncErrors } from './sync';
import { terminal } from './terminal';
import { tunnels, tunnelsErrors } from './tunnels';

export const es = {
  common,
  hosts,
  sessions,
  settings,
  plan,
  connections,
  keys,
  terminal,
  shells,
  agents,
  chat,
  files,
  editor,
  search,
  git,
  panel,
  tunnels,
  databases,
  sync,
  lock,
  errors: {
    ...commonErrors,
    ...hostsErrors,
    ...settingsErrors,
    ...planErrors,
    ...connectionsErrors,
    ...keysErrors,
    ...shellsErrors,
    ...agentsErrors,
    ...chatErrors,
    ...filesErrors,
    ...editorErrors,
    ...searchErrors,
    ...gitErrors,
    ...panelErrors,
    ...tunnelsErrors,
    ...databasesErrors,
    ...syncErrors,
    ...lockErrors,
  },
};
