import { createId } from '../../utils/createId';
import { AppError } from '../../utils/errors';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import type { StorageService } from '../storage/createStorageService';
import { hostGroupSchema, type HostGroup } from './hostSchema';

const MAX_GROUP_NAME_LENGTH = 60;

export function sortGroups(groups: Iterable<HostGroup>): HostGroup[] {
  return [...groups].sort(
    (a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1),
  );
}

export async function createGroupService({
  storage,
}: {
  storage: StorageService;
}) {
  const collection = await storage.openCollection({
    name: 'groups',
    schema: hostGroupSchema,
  });

  function validateName(input: string, groupId?: string): string {
    const name = input.trim();
    if (name === '' || name.length > MAX_GROUP_NAME_LENGTH) {
      throw new AppError(
        'groupNameInvalid',
        `name has length ${name.length}, expected 1 to ${MAX_GROUP_NAME_LENGTH}`,
        { max: MAX_GROUP_NAME_LENGTH },
      );
    }
    const isDuplicate = collection
      .listRecords()
      .some(
        group =>
          group.id !== groupId &&
          normalizeSearchText(group.name) === normalizeSearchText(name),
      );
    if (isDuplicate) {
      throw new AppError(
        'groupNameDuplicate',
        'name is used by another group',
        { name },
      );
    }
    return name;
  }

  async function createGroup(name: string): Promise<HostGroup> {
    const sortOrder =
      Math.max(-1, ...collection.listRecords().map(group => group.sortOrder)) +
      1;
    const group = {
      id: createId(),
      name: validateName(name),
      sortOrder,
      updatedAt: Date.now(),
    };
    await collection.saveRecord(group);
    return group;
  }

  async function renameGroup(groupId: string, name: string): Promise<void> {
    const group = collection.getRecord(groupId);
    if (group) {
      await collection.saveRecord({
        ...group,
        name: validateName(name, groupId),
        updatedAt: Date.now(),
      });
    }
  }

  async function moveGroup(groupId: string, offset: -1 | 1): Promise<void> {
    const groups = sortGroups(collection.listRecords());
    const index = groups.findIndex(group => group.id === groupId);
    if (index === -1 || !groups[index + offset]) {
      return;
    }
    groups.splice(index + offset, 0, ...groups.splice(index, 1));
    await collection.saveRecords(
      groups.flatMap((group, sortOrder) =>
        group.sortOrder === sortOrder
          ? []
          : { ...group, sortOrder, updatedAt: Date.now() },
      ),
    );
  }

  return {
    collection,
    createGroup,
    renameGroup,
    moveGroup,
    /** Host records are not rewritten: a `groupId` that matches no group means ungrouped. */
    deleteGroup: collection.deleteRecord,
  };
}
