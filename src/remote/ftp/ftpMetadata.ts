import type { Client } from 'basic-ftp';
import type {
  DirectoryEntry,
  FileDetails,
  FileStat,
  FileType,
} from '../../platform/remote/fileSystem';
import { getBaseName, getParentPath, joinPath } from '../../utils/remotePath';
import { ignoreNegativeReply } from './ftpErrors';
import { parseListing, type ListedEntry } from './parseListing';

/** Without `-a`, most servers hide names that start with a dot. */
export const LIST_COMMANDS = ['LIST -a', 'LIST'];
/** Each lookup is a round trip. Further links are looked up when they are opened. */
const MAX_LINK_LOOKUPS = 10;

/** Lists the working directory, because LIST expands wildcards and options in its argument. */
async function readDirectory(
  client: Client,
  path: string,
  commands: string[],
): Promise<ListedEntry[]> {
  let entries: ListedEntry[] = [];
  client.availableListCommands = commands;
  client.parseList = listing => {
    entries = parseListing(listing);
    return [];
  };
  await client.cd(path);
  await client.list();
  return entries;
}

async function isDirectory(client: Client, path: string): Promise<boolean> {
  return (await client.cd(path).catch(ignoreNegativeReply)) !== null;
}

/** Uses LIST, because MLSD has no hard link count and some servers follow links in it. */
async function findEntry(
  client: Client,
  path: string,
): Promise<ListedEntry | undefined> {
  const name = getBaseName(path);
  const entries = await readDirectory(
    client,
    getParentPath(path),
    LIST_COMMANDS,
  ).catch(ignoreNegativeReply);
  return entries?.find(entry => entry.name === name);
}

export async function listDirectory(
  client: Client,
  path: string,
  commands: string[],
): Promise<DirectoryEntry[]> {
  const entries = (await readDirectory(client, path, commands)).map(
    ({ name, type, size, modifiedAt }) => ({
      name,
      type,
      size,
      modifiedAt,
      isLink: type === 'symlink',
    }),
  );
  for (const link of entries
    .filter(entry => entry.isLink)
    .slice(0, MAX_LINK_LOOKUPS)) {
    if (await isDirectory(client, joinPath(path, link.name))) {
      link.type = 'directory';
    }
  }
  return entries;
}

export async function listEntryTypes(client: Client, path: string) {
  const entries = await readDirectory(client, path, LIST_COMMANDS);
  return entries.map(({ name, type }) => ({ name, type }));
}

export async function getModifiedTime(
  client: Client,
  path: string,
): Promise<number | null> {
  const date = await client.lastMod(path).catch(ignoreNegativeReply);
  return date?.getTime() || null;
}

export async function getStat(
  client: Client,
  path: string,
): Promise<FileStat | null> {
  // Some servers answer SIZE for a directory too, so CWD is first.
  if (await isDirectory(client, path)) {
    return { type: 'directory', size: 0, modifiedAt: null };
  }
  const size = await client.size(path).catch(ignoreNegativeReply);
  return size === null
    ? null
    : { type: 'file', size, modifiedAt: await getModifiedTime(client, path) };
}

export async function getEntryType(
  client: Client,
  path: string,
): Promise<FileType | null> {
  // A listing misses hidden files, and names that differ in case on a server that ignores case.
  const entry =
    (await findEntry(client, path)) ?? (await getStat(client, path));
  return entry?.type ?? null;
}

export async function getFileDetails(
  client: Client,
  path: string,
): Promise<FileDetails | null> {
  const entry = await findEntry(client, path);
  if (entry?.type !== 'file' || entry.mode === null) {
    // A link's listed target is not followed: under a chroot or a linked parent it names another file.
    return null;
  }
  const { mode, owner, group, hardLinkCount } = entry;
  return { realPath: path, mode, owner, group, hardLinkCount };
}
