import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui';
import { useExpansion } from './useExpansion';

const MAX_LINE_COUNT = 12;
/** One line of a minified file would otherwise fill many screens. */
const MAX_TEXT_LENGTH = 800;

interface Props<Content> {
  /** Unique in the chat. */
  id: string;
  content: Content;
  children(visibleContent: Content): ReactNode;
}

function Excerpt<Content extends { length: number }>({
  id,
  content,
  excerpt,
  children,
}: Props<Content> & { excerpt: Content }) {
  const { t } = useTranslation();
  const [isExpanded, toggleExpansion] = useExpansion(`excerpt:${id}`);
  const isTruncated = !isExpanded && excerpt.length < content.length;
  return (
    <>
      {children(isTruncated ? excerpt : content)}
      {isTruncated && (
        <Button
          compact
          variant="plain"
          label={t('chat.feed.showAll')}
          onPress={toggleExpansion}
        />
      )}
    </>
  );
}

/** The first lines of a text, and a button for the rest. */
export function TextExcerpt(props: Props<string>) {
  const lines = props.content
    .slice(0, MAX_TEXT_LENGTH)
    .split('\n', MAX_LINE_COUNT);
  return <Excerpt {...props} excerpt={lines.join('\n')} />;
}

/** The first entries of a list, and a button for the rest. */
export function ListExcerpt<Entry>({
  maxCount = MAX_LINE_COUNT,
  ...props
}: Props<Entry[]> & { maxCount?: number }) {
  return <Excerpt {...props} excerpt={props.content.slice(0, maxCount)} />;
}
