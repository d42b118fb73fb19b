import { agentService } from './agentService';
import { databaseService } from './databaseService';
import { ftpService } from './ftpService';
import type { PracticeService } from './PracticeService';
import { sshService } from './sshService';
import { syncService } from './syncService';

/** Started in this order. */
export const PRACTICE_SERVICES: PracticeService[] = [
  sshService,
  agentService,
  ftpService,
  databaseService,
  syncService,
];
