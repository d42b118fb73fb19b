import { z } from 'zod';
import type { Platform } from '../../platform/Platform';
import type { KeyPair } from '../../platform/remote/keys';
import { createId } from '../../utils/createId';
import { AppError } from '../../utils/errors';
import type { SecretService } from '../secrets/createSecretService';
import type { StorageService } from '../storage/createStorageService';

const sshKeySchema = z.object({
  id: z.string(),
  label: z.string(),
  type: z.enum(['ed25519', 'rsa', 'ecdsa']),
  publicKey: z.string(),
  fingerprintSha256: z.string(),
  createdAt: z.number(),
});

export type SshKey = z.infer<typeof sshKeySchema>;
export type KeyService = Awaited<ReturnType<typeof createKeyService>>;

export interface KeyImport {
  label: string;
  keyText: string;
  passphrase?: string;
}

interface Dependencies {
  platform: Pick<Platform, 'remote'>;
  storage: StorageService;
  secrets: SecretService;
}

export async function createKeyService({
  platform,
  storage,
  secrets,
}: Dependencies) {
  const collection = await storage.openCollection({
    name: 'sshKeys',
    schema: sshKeySchema,
  });

  async function saveKeyPair(
    label: string,
    { privateKey, ...publicFields }: KeyPair,
  ): Promise<SshKey> {
    const key = {
      ...publicFields,
      id: createId(),
      label: label.trim(),
      createdAt: Date.now(),
    };
    await secrets.setSecret('privateKey', key.id, privateKey);
    try {
      await collection.saveRecord(key);
    } catch (error) {
      await secrets.deleteSecret('privateKey', key.id);
      throw error;
    }
    return key;
  }

  return {
    collection,
    async generateKey(label: string): Promise<SshKey> {
      return saveKeyPair(label, await platform.remote.generateKeyPair(label));
    },
    async importKey({
      label,
      keyText,
      passphrase,
    }: KeyImport): Promise<SshKey> {
      return saveKeyPair(
        label,
        await platform.remote.importKeyPair(keyText, passphrase),
      );
    },
    async renameKey(keyId: string, label: string): Promise<void> {
      const key = collection.getRecord(keyId);
      if (!key) {
        throw new AppError('keyNotFound', `No key has keyId "${keyId}"`);
      }
      await collection.saveRecord({ ...key, label: label.trim() });
    },
    async deleteKey(keyId: string): Promise<void> {
      // The record goes last, so that a failed deletion can be repeated and orphans no secret.
      await secrets.deleteSecret('privateKey', keyId);
      await collection.deleteRecord(keyId);
    },
  };
}
