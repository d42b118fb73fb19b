import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { AgentAction } from '../../../agents/transcript/items';
import { parseDiffLines } from '../../../utils/diffLines';
import { DiffView } from '../../diff/DiffView';
import { AppText } from '../../ui';
import { TextExcerpt } from './Excerpt';
import { FeedCard } from './FeedCard';

function InlineDiff({ diff }: { diff: string }) {
  const lines = useMemo(() => parseDiffLines(diff), [diff]);
  return (
    <FeedCard style={styles.diff}>
      <DiffView lines={lines} />
    </FeedCard>
  );
}

/** The input of a step. Its title is never shortened, because the user may be approving it. */
export function ActionDetails({
  id,
  action,
}: {
  id: string;
  action: AgentAction;
}) {
  const { title, detail, diff } = action;
  return (
    <>
      {!!title && (
        <AppText monospace selectable variant="footnote">
          {title}
        </AppText>
      )}
      {!!detail && (
        <TextExcerpt id={`${id}/detail`} content={detail}>
          {text => (
            <AppText selectable variant="footnote" color="secondary">
              {text}
            </AppText>
          )}
        </TextExcerpt>
      )}
      {!!diff && <InlineDiff diff={diff} />}
    </>
  );
}

const styles = StyleSheet.create({ diff: { height: 220 } });
