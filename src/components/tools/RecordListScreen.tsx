import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { EmptyState, IconButton } from '../ui';
import { ToolScreen } from './ToolScreen';

interface Props {
  hostId: string;
  title: string;
  isEmpty: boolean;
  emptyState: { icon: LucideIcon; title: string; message: string };
  addAction: { label: string; onPress(): void };
  onBack(): void;
  children: ReactNode;
}

/** The frame of a list of one host's records. */
export function RecordListScreen({
  isEmpty,
  emptyState,
  addAction,
  children,
  ...screenProps
}: Props) {
  return (
    <ToolScreen
      {...screenProps}
      scrollable={!isEmpty}
      actions={
        !isEmpty && <IconButton icon={Plus} color="accent" {...addAction} />
      }
    >
      {isEmpty ? <EmptyState {...emptyState} action={addAction} /> : children}
    </ToolScreen>
  );
}
