import { sort } from 'd3-array';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ListCardItem } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { SampleDataBanner } from '../../components/common/SampleDataBanner';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { StackHeader } from '../../components/common/StackHeader';
import { useServices } from '../../context/ServicesContext';
import { CURRENCY_CODES, CURRENCY_NAMES, RETIRED_CODES } from '../../domain/currencies';
import { updateSettings } from '../../store/settingsThunks';
import { formatDate } from '../../utils/formatDates';
import { matchesSearch } from '../../utils/matchesSearch';

const COMMON_CODES = ['USD', 'EUR', 'GBP'];

export function CurrencyPickerScreen({ navigation }) {
  const dispatch = useDispatch();
  const { ratesSource } = useServices();
  const displayCurrency = useSelector((state) => state.settings.displayCurrency);
  // The list is ordered once, so that it does not move while the screen closes.
  const [orderedCodes] = useState(() =>
    sort(
      CURRENCY_CODES.filter((code) => !RETIRED_CODES.includes(code)),
      (code) => code !== displayCurrency,
      (code) => !COMMON_CODES.includes(code),
      (code) => CURRENCY_NAMES[code],
    ),
  );
  const [query, setQuery] = useState('');
  const codes = orderedCodes.filter((code) => matchesSearch(query, [code, CURRENCY_NAMES[code]]));

  const listProps = {
    data: codes,
    keyExtractor: (code) => code,
    renderItem: ({ item: code, index }) => (
      <ListCardItem index={index} itemCount={codes.length}>
        <ListRow
          title={CURRENCY_NAMES[code]}
          value={code}
          isSelected={code === displayCurrency}
          onPress={() => {
            dispatch(updateSettings({ displayCurrency: code }));
            navigation.goBack();
          }}
        />
      </ListCardItem>
    ),
    ListEmptyComponent: (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No matching currency"
        text="Try a name or a code, such as Euro or EUR."
      />
    ),
  };

  return (
    <Screen header={<StackHeader title="Currency" />} listProps={listProps}>
      <SampleDataBanner />
      <SearchField label="Search currencies" value={query} onChangeText={setQuery} />
      <Notice>
        Sales are converted at monthly reference rates. The newest are from{' '}
        {formatDate(ratesSource.listTables().at(-1).date)}.
      </Notice>
    </Screen>
  );
}
