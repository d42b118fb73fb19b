import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import File from 'lucide-react-native/icons/file';
import FileSymlink from 'lucide-react-native/icons/file-symlink';
import Folder from 'lucide-react-native/icons/folder';
import FolderSymlink from 'lucide-react-native/icons/folder-symlink';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { DirectoryEntry } from '../../platform/remote/fileSystem';
import { IconButton, Row } from '../ui';

interface Props {
  entry: DirectoryEntry;
  onOpen(entry: DirectoryEntry): void;
  onShowActions?(entry: DirectoryEntry): void;
}

function getIcon({ type, isLink }: DirectoryEntry) {
  if (type === 'directory') {
    return isLink ? FolderSymlink : Folder;
  }
  return isLink ? FileSymlink : File;
}

export function EntryRow({ entry, onOpen, onShowActions }: Props) {
  const { t } = useTranslation();
  const { formatBytes, formatDateTime } = useFormatters();
  const details = [
    entry.isLink && t('files.link'),
    entry.type === 'file' && formatBytes(entry.size),
    entry.modifiedAt !== null && formatDateTime(entry.modifiedAt),
  ];
  return (
    <Row
      label={entry.name}
      description={details.filter(Boolean).join(' · ')}
      icon={getIcon(entry)}
      tone={entry.type === 'directory' ? 'accent' : 'neutral'}
      onPress={() => onOpen(entry)}
      showChevron={!onShowActions}
      actions={
        onShowActions && (
          <IconButton
            icon={EllipsisVertical}
            color="secondary"
            label={t('files.actionsFor', { name: entry.name })}
            onPress={() => onShowActions(entry)}
          />
        )
      }
    />
  );
}
