import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '../../../theme';
import { MarkdownBlock } from '../markdown/MarkdownBlock';
import { ApprovalCard } from './ApprovalCard';
import type { FeedRow } from './createRowBuilder';
import { InstructionBubble, QueuedInstruction } from './InstructionBubble';
import { QuestionCard } from './QuestionCard';
import { RunSummary } from './RunSummary';
import { StepCard } from './StepCard';

function renderContent(row: FeedRow) {
  switch (row.type) {
    case 'instruction':
      return <InstructionBubble instruction={row} />;
    case 'queued':
      return <QueuedInstruction instruction={row.instruction} />;
    case 'block':
      // The key resets the horizontal scroll offset of a recycled code block or table.
      return (
        <MarkdownBlock
          key={row.id}
          token={row.token}
          isStreaming={row.isStreaming}
        />
      );
    case 'step':
      return <StepCard {...row} />;
    case 'request':
      return row.questions.length > 0 ? (
        <QuestionCard request={row} />
      ) : (
        <ApprovalCard request={row} />
      );
    case 'runEnd':
      return <RunSummary runEnd={row} />;
    case 'end':
      return null;
  }
}

export const FeedRowView = memo(function FeedRowContent({
  row,
}: {
  row: FeedRow;
}) {
  return <View style={styles.row}>{renderContent(row)}</View>;
});

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
