import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/components/ui/theme';
import type { PieceSearch } from '@/hooks/pieces/usePieceSearch';
import type { PieceSelection } from '@/hooks/pieces/usePieceSelection';
import { useBackButton } from '@/hooks/useBackButton';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';

import { useImportButtons } from './useImportButtons';

interface PiecesHeaderProps {
  search: PieceSearch;
  selection: PieceSelection;
}

function SelectAllButton({
  search: { visiblePieces },
  selection,
}: PiecesHeaderProps): ReactElement {
  const { t } = useLocalizer();
  const areAllSelected = selection.isSelecting && selection.areSelected(visiblePieces);
  return (
    <IconButton
      icon={areAllSelected ? ListX : ListChecks}
      label={t(areAllSelected ? 'pieces.selection.none' : 'pieces.selection.all')}
      disabled={visiblePieces.length === 0}
      onPress={() => selection.togglePieces(visiblePieces)}
    />
  );
}

function SelectionHeader(props: PiecesHeaderProps): ReactElement {
  const { selectedPieces, endSelection } = props.selection;
  const { t } = useLocalizer();
  useBackButton(endSelection);
  return (
    <Header
      title={t('pieces.selection.count', { count: selectedPieces.length })}
      exit="close"
      onExit={endSelection}
      actions={<SelectAllButton {...props} />}
    />
  );
}

function SearchHeader(props: PiecesHeaderProps): ReactElement {
  const { query, setQuery, endSearch } = props.search;
  const { t } = useLocalizer();
  useBackButton(endSearch);
  return (
    <Row style={styles.searchHeader}>
      <IconButton icon={ChevronLeft} label={t('common.close')} size="regular" onPress={endSearch} />
      <SearchField
        label={t('pieces.search.label')}
        value={query ?? ''}
        onChangeText={setQuery}
        autoFocus={query === ''}
        style={styles.searchField}
      />
      <SelectAllButton {...props} />
    </Row>
  );
}

export function PiecesHeader(props: PiecesHeaderProps): ReactElement {
  const { search, selection } = props;
  const { t, formatProjectName } = useLocalizer();
  const { name, pieces, plans } = useProject();
  const importButtons = useImportButtons();
  if (selection.isSelecting) return <SelectionHeader {...props} />;
  if (search.query !== null) return <SearchHeader {...props} />;

  const searchButton = {
    icon: Search,
    label: t('common.search'),
    disabled: pieces.length === 0,
    onPress: () => search.setQuery(''),
  };
  return (
    <Header
      title={t('pieces.title')}
      subtitle={plans.length > 0 ? formatProjectName(name) : t('setup.step', { number: 2 })}
      actions={[...importButtons, searchButton].map((button) => (
        <IconButton key={button.label} {...button} />
      ))}
    />
  );
}

const styles = StyleSheet.create({
  searchHeader: { minHeight: 56, paddingRight: SPACING.xs },
  searchField: { flex: 1, marginRight: SPACING.xs },
});
