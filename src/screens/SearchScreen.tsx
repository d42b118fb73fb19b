import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SearchResults } from '../components/search/SearchResults';
import { DirectoryField } from '../components/tools/DirectoryField';
import { ToolScreen } from '../components/tools/ToolScreen';
import { Button, Chip, SearchField } from '../components/ui';
import { useProjectDirectory } from '../hooks/useProjectDirectory';
import { useProjectSearch } from '../hooks/useProjectSearch';
import { spacing } from '../theme';

interface Props {
  hostId: string;
  onBack(): void;
  onOpenFile(path: string, line: number): void;
}

export function SearchScreen({ hostId, onBack, onOpenFile }: Props) {
  const { t } = useTranslation();
  const projectDirectory = useProjectDirectory(hostId);
  const { search, prepareSearch, startSearch, stopSearch } =
    useProjectSearch(hostId);
  const [query, setQuery] = useState('');
  const [isCaseSensitive, setIsCaseSensitive] = useState(false);
  const [isRegex, setIsRegex] = useState(false);
  const isSearching = search?.ending === null;

  function submitSearch() {
    if (query !== '') {
      Keyboard.dismiss();
      const directory = projectDirectory.submitText();
      startSearch({ directory, query, isCaseSensitive, isRegex });
    }
  }

  return (
    <ToolScreen hostId={hostId} title={t('hosts.tools.search')} onBack={onBack}>
      <View style={styles.form}>
        <DirectoryField directory={projectDirectory} />
        <SearchField
          monospace
          // On iOS, other keyboards turn quotes and double hyphens into typographic ones.
          keyboardType="ascii-capable"
          label={t('search.query')}
          value={query}
          onChangeText={text => {
            setQuery(text);
            prepareSearch();
          }}
          onSubmitEditing={submitSearch}
        />
        <View style={styles.options}>
          <Chip
            label={t('search.matchCase')}
            isChecked={isCaseSensitive}
            onChange={setIsCaseSensitive}
          />
          <Chip
            label={t('search.regex')}
            isChecked={isRegex}
            onChange={setIsRegex}
          />
          <Button
            compact
            variant={isSearching ? 'secondary' : 'primary'}
            label={isSearching ? t('search.stop') : t('common.search')}
            disabled={!isSearching && query === ''}
            onPress={isSearching ? stopSearch : submitSearch}
            style={styles.button}
          />
        </View>
      </View>
      <SearchResults search={search} onOpenFile={onOpenFile} />
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm, padding: spacing.lg },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: 240, marginLeft: 'auto' },
});
