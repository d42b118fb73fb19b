import { LOCAL_TOOLS_DIRECTORY, setUpAgents } from '../agents/startAgentServer';
import { startScriptedModel } from '../agents/startScriptedModel';
import type { PracticeService } from './PracticeService';

/** About the pace of a real model, so that streaming can be seen. */
const WORD_DELAY_MS = 25;

export const agentService: PracticeService = {
  name: 'Agents',
  sshAdditions: { pathDirectories: [LOCAL_TOOLS_DIRECTORY, '.local/bin'] },
  async start({ sshServer, stopOnExit }) {
    if (!sshServer) {
      throw new Error('they run on the SSH server');
    }
    const model = await startScriptedModel({ wordDelayMs: WORD_DELAY_MS });
    await setUpAgents(sshServer, stopOnExit(model));
    return ['Claude Code and Codex, signed in to a scripted model'];
  },
};
