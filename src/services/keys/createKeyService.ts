import { z } from 'zod';
import type { Platform } from '../../platform/Platform';
import { MAX_KEY_TEXT_BYTES, type KeyPair } from '../../platform/remote/keys';
import { createId } from '../../utils/createId';
import { AppError } from '../../utils/errors';
import { decodeUtf8 } from '../../utils/utf8';
import type { SecretService } from '../secrets/createSecretService';
import { ignoreUnreadableSecret } from '../secrets/ignoreUnreadableSecret';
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
  platform: Pick<Platform, 'remote' | 'pickers' | 'deviceFiles'>;
  storage: StorageService;
  secrets: SecretService;
}

function normalizeLabel(label: string): string {
  if (label.trim() === '') {
    throw new AppError('keyNameRequired', 'label is empty');
  }
  return label.trim();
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
      label: normalizeLabel(label),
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

  async function hasPrivateKey(keyId: string): Promise<boolean> {
    const privateKey = await secrets
      .getSecret('privateKey', keyId)
      .catch(ignoreUnreadableSecret);
    return privateKey !== null;
  }

  async function importKey({
    label,
    keyText,
    passphrase,
  }: KeyImport): Promise<SshKey> {
    const keyPair = await platform.remote.importKeyPair(keyText, passphrase);
    const existingKey = collection
      .listRecords()
      .find(key => key.fingerprintSha256 === keyPair.fingerprintSha256);
    if (!existingKey) {
      return saveKeyPair(label, keyPair);
    }
    if (await hasPrivateKey(existingKey.id)) {
      throw new AppError(
        'keyAlreadyImported',
        `keyId "${existingKey.id}" has the same fingerprint`,
        { label: existingKey.label },
      );
    }
    // Secure storage has lost the private key. Restoring it in place keeps its hosts working.
    await secrets.setSecret('privateKey', existingKey.id, keyPair.privateKey);
    return existingKey;
  }

  /** Resolves to `null` if the user cancels. The picker's copy of the file is always deleted. */
  async function pickKeyFile(): Promise<{ name: string; text: string } | null> {
    const { pickers, deviceFiles } = platform;
    const [file] = await pickers.pickFiles({ allowMultiple: false });
    if (!file) {
      return null;
    }
    try {
      if (file.size > MAX_KEY_TEXT_BYTES) {
        throw new AppError(
          'keyTooLarge',
          `The file has ${file.size} bytes; the limit is ${MAX_KEY_TEXT_BYTES}`,
        );
      }
      return {
        name: file.name,
        text: decodeUtf8(
          await deviceFiles.readBytes(file.path, 0, MAX_KEY_TEXT_BYTES),
        ),
      };
    } finally {
      await deviceFiles.deletePath(file.path);
    }
  }

  return {
    collection,
    async generateKey(label: string): Promise<SshKey> {
      return saveKeyPair(label, await platform.remote.generateKeyPair(label));
    },
    hasPrivateKey,
    importKey,
    pickKeyFile,
    async renameKey(keyId: string, label: string): Promise<void> {
      const key = collection.getRecord(keyId);
      if (!key) {
        throw new AppError('keyNotFound', `No key has keyId "${keyId}"`);
      }
      await collection.saveRecord({ ...key, label: normalizeLabel(label) });
    },
    async deleteKey(keyId: string): Promise<void> {
      // The record goes last, so that a failed deletion can be repeated and orphans no secret.
      await secrets.deleteSecret('privateKey', keyId);
      await collection.deleteRecord(keyId);
    },
  };
}
