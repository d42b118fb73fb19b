import { HOST_KEY_DIRECTORY_NAME, startSshServer } from '../servers/sshServer';
import type { PracticeService } from './PracticeService';
import { startPersistentServer } from './startPersistentServer';

const BASH_PROMPT = String.raw`\[\e[1;32m\]\u@practice\[\e[0m\]:\[\e[1;34m\]\w\[\e[0m\]\$ `;

export const sshService: PracticeService = {
  name: 'SSH server',
  async start(context) {
    const { previewConfig, sshAdditions } = context;
    const options = {
      prompt: BASH_PROMPT,
      environment: Object.assign(
        {},
        ...sshAdditions.map(addition => addition.environment),
      ),
      pathDirectories: sshAdditions.flatMap(
        addition => addition.pathDirectories ?? [],
      ),
    };
    const server = await startPersistentServer({
      name: 'ssh',
      contentDirectoryName: HOST_KEY_DIRECTORY_NAME,
      startServer: state => startSshServer({ ...options, ...state }),
    });
    context.sshServer = context.stopOnExit(server);
    const { hostname, port, username, password } = server;
    const login = { hostname, port, username, password };
    previewConfig.practiceHost = {
      name: 'Practice',
      defaultPath: '~/project',
      ...login,
    };
    return [
      `${username}@${hostname}:${port}`,
      `password     ${password}`,
      `private key  ${server.privateKeyPath}`,
      `host key     ${(await server.getHostKey()).fingerprintSha256}`,
      `home         ${server.homeDirectory}`,
    ];
  },
};
