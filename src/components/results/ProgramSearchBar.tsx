import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { Button, IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Flex';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { createStyles, SPACING } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import type { ProgramSearch } from '@/hooks/results/useProgramSearch';
import { useBackButton } from '@/hooks/useBackButton';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { Plan } from '@/services/model/plan';

const RANGE_FIELDS = ['from', 'to'] as const;
const MAX_DIGIT_COUNT = 5;

interface SearchBarProps {
  plan: Plan;
  search: ProgramSearch;
}

function describeMatches({ plan, search }: SearchBarProps, { t }: Localizer): string {
  const shown = search.matches.length;
  const total = t('common.programs', { count: plan.programs.length });
  return shown === plan.programs.length ? total : t('results.search.matches', { shown, total });
}

function QueryRow({ search }: { search: ProgramSearch }): ReactElement {
  const { openedBy, texts, setText, closeSearch } = search;
  const { t } = useLocalizer();
  const styles = useStyles();
  useBackButton(closeSearch);
  return (
    <Row>
      <SearchField
        label={t('results.search.query')}
        value={texts.query}
        autoFocus={openedBy === 'query'}
        onChangeText={(text) => setText('query', text)}
        style={styles.filling}
      />
      <Button
        label={t('common.close')}
        aria-label={t('results.search.close')}
        variant="link"
        size="small"
        onPress={closeSearch}
      />
    </Row>
  );
}

/** The program count and the from-to fields, and the mark or length field once it is open. */
export function ProgramSearchBar(props: SearchBarProps): ReactElement {
  const { openedBy, texts, openSearch, setText } = props.search;
  const localizer = useLocalizer();
  const { t } = localizer;
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Column gap="sm">
      <Row>
        <Text
          accessibilityLiveRegion="polite"
          variant={isNarrow ? 'label' : 'title'}
          style={styles.filling}
        >
          {describeMatches(props, localizer)}
        </Text>
        {!openedBy && (
          <IconButton
            icon={Search}
            label={t('results.search.open')}
            color="textSecondary"
            onPress={() => openSearch('query')}
          />
        )}
        <Row gap="sm" style={styles.range}>
          {RANGE_FIELDS.map((field) => (
            <Field
              key={field}
              label={t(`results.search.${field}Label`)}
              isLabelHidden
              placeholder={t(`results.search.${field}`)}
              value={texts[field]}
              keyboardType="number-pad"
              maxLength={MAX_DIGIT_COUNT}
              onFocus={() => openSearch(field)}
              onChangeText={(text) => setText(field, text)}
              style={styles.filling}
            />
          ))}
        </Row>
      </Row>
      {openedBy && <QueryRow search={props.search} />}
    </Column>
  );
}

/** Stays at the top of the list once the tabs and the search bar have scrolled away. */
export function PinnedSearchBar(props: SearchBarProps & { onSearch: () => void }): ReactElement {
  const localizer = useLocalizer();
  const styles = useStyles();
  return (
    <Row style={styles.pinned}>
      <Text variant="label" numberOfLines={1} style={styles.filling}>
        {joinDetails(describeMatches(props, localizer), localizer.formatMaterial(props.plan))}
      </Text>
      <IconButton
        icon={Search}
        label={localizer.t('results.search.open')}
        color="textSecondary"
        onPress={props.onSearch}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  filling: { flex: 1 },
  range: { width: '46%', maxWidth: 200 },
  pinned: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
}));
