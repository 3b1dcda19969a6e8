import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { filterStreets, type StreetFilter } from '../../groups/streetFilters';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/theme';
import { formatInteger } from '../../utils/format';
import { AppList } from '../common/AppList';
import { CardListItem } from '../common/CardListItem';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { StatusMessage } from '../common/StatusMessage';
import { TextField } from '../common/TextField';
import { OldCopyBanner } from '../community/OldCopyBanner';
import { StreetCredit } from '../map/StreetCredit';
import type { LoadedGroup } from './GroupLoader';
import { StreetRow } from './StreetRow';

const MEMBER_FILTERS: StreetFilter[] = ['pending', 'own', 'completed'];

interface StreetBrowserProps extends LoadedGroup {
  initialFilter: StreetFilter;
}

export function StreetBrowser({
  group,
  streetList,
  result,
  initialFilter,
}: StreetBrowserProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(initialFilter);
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();
  const streetsByFilter = useMemo(
    () => filterStreets(streetList.streets, query),
    [streetList, query],
  );
  const streets = streetsByFilter[filter];
  const hasExclusions = streetList.streets.length > group.street_count;
  const filters: StreetFilter[] =
    (group.is_organiser && hasExclusions) || filter === 'excluded'
      ? [...MEMBER_FILTERS, 'excluded']
      : MEMBER_FILTERS;
  useAnnouncement(
    query && t('groups.streets.resultCount', { count: streets.length }),
  );

  // It scrolls with the list, because with large text it fills the screen.
  const listHeader = (
    <View style={styles.header}>
      <OldCopyBanner result={result} />
      <TextField
        isLabelHidden
        label={t('groups.streets.search')}
        placeholder={t('groups.streets.search')}
        icon="magnify"
        autoCorrect={false}
        returnKeyType="search"
        value={text}
        onChangeText={setText}
        trailing={
          text !== '' && (
            <IconButton
              icon="close"
              accessibilityLabel={t('groups.streets.clearSearch')}
              onPress={() => setText('')}
            />
          )
        }
      />
      <ChipGroup label={t('groups.streets.filter')}>
        {filters.map(option => (
          <Chip
            key={option}
            label={`${t(`groups.streets.filters.${option}`)} ${formatInteger(streetsByFilter[option].length)}`}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipGroup>
    </View>
  );
  const hasOtherMatches = filters.some(
    option => streetsByFilter[option].length > 0,
  );
  const searchStatus = hasOtherMatches ? 'otherMatches' : 'noMatches';
  const emptyStatus = query === '' ? filter : searchStatus;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('groups.streets.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <AppList
        data={streets}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item, index }) => (
          <CardListItem
            isFirst={index === 0}
            isLast={index === streets.length - 1}
            style={styles.item}
          >
            <StreetRow
              street={item}
              onPress={() =>
                navigation.navigate('GroupStreet', {
                  groupId: group.id,
                  streetId: item.id,
                })
              }
            />
          </CardListItem>
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <StatusMessage
            title={t(`groups.streets.empty.${emptyStatus}.title`)}
            message={t(`groups.streets.empty.${emptyStatus}.message`)}
          />
        }
        ListFooterComponent={
          streets.length > 0 ? <StreetCredit style={styles.credit} /> : null
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  header: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  item: { paddingHorizontal: spacing.lg },
  credit: { paddingVertical: spacing.md },
});
