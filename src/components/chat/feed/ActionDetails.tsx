import { useMemo } from 'react';
import type { AgentAction } from '../../../agents/transcript/items';
import { parseDiffLines, type DiffLine } from '../../../utils/diffLines';
import { DiffRow } from '../../diff/DiffView';
import { AppText } from '../../ui';
import { ListExcerpt, TextExcerpt } from './Excerpt';
import { FeedCard } from './FeedCard';

const KINDS_BY_MARKER: Record<string, DiffLine['kind']> = {
  '+': 'added',
  '-': 'removed',
};

/** A proposed replacement has no hunk header, because its position in the file is not known yet. */
function parseActionDiff(diff: string): DiffLine[] {
  return diff.startsWith('@@')
    ? parseDiffLines(diff)
    : diff.split('\n').map(line => ({
        kind: KINDS_BY_MARKER[line.charAt(0)] ?? 'context',
        text: line.slice(1),
      }));
}

function InlineDiff({ id, diff }: { id: string; diff: string }) {
  const lines = useMemo(() => parseActionDiff(diff), [diff]);
  const digitCount = String(
    Math.max(0, ...lines.map(line => line.lineNumber ?? 0)),
  ).length;
  return (
    <FeedCard>
      <ListExcerpt id={id} content={lines}>
        {visibleLines =>
          visibleLines.map((line, index) => (
            <DiffRow key={index} line={line} digitCount={digitCount} />
          ))
        }
      </ListExcerpt>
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
      {!!diff && <InlineDiff id={`${id}/diff`} diff={diff} />}
    </>
  );
}
