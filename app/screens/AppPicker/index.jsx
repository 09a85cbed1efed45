import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { AppAvatar } from '../../components/common/AppAvatar';
import { ListCard, ListCardItem } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconBadge } from '../../components/common/IconBadge';
import { ListRow } from '../../components/common/ListRow';
import { SampleDataBanner } from '../../components/common/SampleDataBanner';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { SectionTitle } from '../../components/common/SectionTitle';
import { StackHeader } from '../../components/common/StackHeader';
import { ACCOUNT_SCOPE } from '../../domain/scopes';
import { useOverview } from '../../hooks/useFigures';
import { updateSettings } from '../../store/settingsThunks';
import { formatQuantity } from '../../utils/formatNumbers';
import { matchesSearch } from '../../utils/matchesSearch';

export function AppPickerScreen({ navigation }) {
  const dispatch = useDispatch();
  const { apps } = useOverview();
  const selectedScope = useSelector((state) => state.settings.scope);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const matchingApps = apps.filter((app) =>
    matchesSearch(query, [app.name, app.bundleId, app.sku, app.id]),
  );

  const getChoiceProps = (scope) => ({
    isSelected: scope === selectedScope,
    onPress() {
      dispatch(updateSettings({ scope }));
      navigation.goBack();
    },
  });

  const listProps = {
    data: matchingApps,
    keyExtractor: (app) => app.sku,
    renderItem: ({ item: app, index }) => (
      <ListCardItem index={index} itemCount={matchingApps.length}>
        <ListRow
          leading={<AppAvatar sku={app.sku} name={app.name} />}
          title={app.name}
          subtitle={app.bundleId ?? `SKU ${app.sku}`}
          {...getChoiceProps(app.sku)}
        />
      </ListCardItem>
    ),
    ListEmptyComponent: isSearching ? (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No matching apps"
        text="Try another name, bundle ID or SKU."
      />
    ) : (
      <EmptyState
        icon="layers"
        tone="neutral"
        title="No apps yet"
        text="Your apps appear here after a refresh on Stats."
      />
    ),
  };

  return (
    <Screen header={<StackHeader title="Choose app" isModal />} listProps={listProps}>
      <SampleDataBanner />
      <SearchField label="Search apps" value={query} onChangeText={setQuery} />
      {!isSearching && (
        <ListCard>
          <ListRow
            leading={<IconBadge icon="layers" size={40} />}
            title="Whole account"
            subtitle={formatQuantity(apps.length, 'app')}
            {...getChoiceProps(ACCOUNT_SCOPE)}
          />
        </ListCard>
      )}
      {matchingApps.length > 0 && <SectionTitle>Apps</SectionTitle>}
    </Screen>
  );
}
