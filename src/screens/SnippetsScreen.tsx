import Plus from 'lucide-react-native/icons/plus';
import SquareCode from 'lucide-react-native/icons/square-code';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Row, Screen, Section } from '../components/ui';
import { useRecords } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';
import {
  sortSnippets,
  summarizeSnippet,
} from '../services/snippets/createSnippetService';

interface Props {
  onBack(): void;
  /** `undefined` adds a snippet. */
  onEditSnippet(snippetId?: string): void;
}

export function SnippetsScreen({ onBack, onEditSnippet }: Props) {
  const { t } = useTranslation();
  const snippets = sortSnippets(useRecords(useServices().snippets.collection));
  const addAction = {
    label: t('editor.snippets.add'),
    onPress: () => onEditSnippet(),
  };
  const hasSnippets = snippets.length > 0;

  return (
    <Screen
      scrollable={hasSnippets}
      title={t('editor.snippets.title')}
      onBack={onBack}
      actions={
        hasSnippets && <IconButton icon={Plus} color="accent" {...addAction} />
      }
    >
      {hasSnippets ? (
        <Section>
          {snippets.map(snippet => (
            <Row
              key={snippet.id}
              showChevron
              icon={SquareCode}
              label={snippet.name}
              description={summarizeSnippet(snippet)}
              onPress={() => onEditSnippet(snippet.id)}
            />
          ))}
        </Section>
      ) : (
        <EmptyState
          icon={SquareCode}
          title={t('editor.snippets.emptyTitle')}
          message={t('editor.snippets.emptyMessage')}
          action={addAction}
        />
      )}
    </Screen>
  );
}
