import { z } from 'zod';
import type { SecretService } from '../../services/secrets/createSecretService';
import type { StorageService } from '../../services/storage/createStorageService';
import { AppError } from '../../utils/errors';
import { AGENT_IDS, agentIdSchema, type AgentId } from '../agentIds';

/** Says that a key is saved, without a read of secure storage. Never synced. */
const apiKeyRecordSchema = z.object({
  id: agentIdSchema,
  /** The key is sent to no other host. */
  hostIds: z.array(z.string()),
});

const API_KEY_PATTERN = /^[\w.~+/=:-]{8,2000}$/;

/** Accepts a key as people copy it: padded, wrapped, quoted, or with `export NAME=` before it. */
export function parseApiKey(text: string): string {
  const key = text
    .replace(/\s*\n\s*|[\u200b-\u200d]/g, '')
    .trim()
    .replace(/^(export +)?[A-Z_]+_KEY *= *|^Bearer +/, '')
    .replace(/^["'“‘`]|["'”’`]$/g, '');
  // Providers' dashboards list keys as sk-...abcd.
  if (!API_KEY_PATTERN.test(key) || key.includes('...')) {
    throw new AppError(
      'apiKeyInvalid',
      'text is not in the form of an API key',
    );
  }
  return key;
}

export async function createApiKeyStore(
  storage: StorageService,
  secrets: SecretService,
) {
  const collection = await storage.openCollection({
    name: 'agentApiKeys',
    schema: apiKeyRecordSchema,
  });

  const usesApiKey = (hostId: string, agent: AgentId) =>
    collection.getRecord(agent)?.hostIds.includes(hostId) ?? false;

  /** Does nothing unless a key is saved for `agent`. */
  async function setUsesApiKey(
    hostId: string,
    agent: AgentId,
    isUsed: boolean,
  ): Promise<void> {
    const record = collection.getRecord(agent);
    if (record && isUsed !== usesApiKey(hostId, agent)) {
      const otherIds = record.hostIds.filter(id => id !== hostId);
      await collection.saveRecord({
        id: agent,
        hostIds: isUsed ? [...otherIds, hostId] : otherIds,
      });
    }
  }

  return {
    collection,
    usesApiKey,
    async saveApiKey(agent: AgentId, text: string): Promise<void> {
      await secrets.setSecret('apiKey', agent, parseApiKey(text));
      await collection.saveRecord({
        id: agent,
        hostIds: collection.getRecord(agent)?.hostIds ?? [],
      });
    },
    async deleteApiKey(agent: AgentId): Promise<void> {
      await secrets.deleteSecret('apiKey', agent);
      await collection.deleteRecord(agent);
    },
    setUsesApiKey,
    revokeHost: (hostId: string) =>
      Promise.all(AGENT_IDS.map(agent => setUsesApiKey(hostId, agent, false))),
    /** `null` if the host uses its own sign-in. */
    async readApiKey(hostId: string, agent: AgentId): Promise<string | null> {
      if (!usesApiKey(hostId, agent)) {
        return null;
      }
      const key = await secrets.getSecret('apiKey', agent);
      if (key === null) {
        throw new AppError(
          'apiKeyMissing',
          `Secure storage has no API key for ${agent}`,
        );
      }
      return key;
    },
  };
}
