import { startFtpServer } from '../servers/ftpServer';
import type { PracticeService } from './PracticeService';
import { startPersistentServer } from './startPersistentServer';

export const ftpService: PracticeService = {
  name: 'FTP server',
  async start({ stopOnExit }) {
    const server = await startPersistentServer({
      name: 'ftp',
      contentDirectoryName: 'home',
      startServer: startFtpServer,
    });
    stopOnExit(server);
    return [
      `${server.username}@${server.hostname}:${server.port}`,
      `password     ${server.password}`,
      `home         ${server.homeDirectory}`,
    ];
  },
};
