import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ListCard } from '../../components/common/Card';
import { IconBadge } from '../../components/common/IconBadge';
import { ListRow } from '../../components/common/ListRow';
import { SectionTitle } from '../../components/common/SectionTitle';
import { DeleteHistorySheet } from '../../components/figures/DeleteHistorySheet';
import { useServices } from '../../context/ServicesContext';
import { removeKey } from '../../store/accountThunks';
import { selectHasCredential } from '../../store/sessionSlice';
import { selectIsDemo } from '../../store/settingsSlice';

export function KeySection() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { keychain } = useServices();
  const hasCredential = useSelector(selectHasCredential);
  const isDemo = useSelector(selectIsDemo);
  const [keyIdSuffix, setKeyIdSuffix] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  // A restored backup has live history but no key.
  const removeLabel = hasCredential ? 'Remove key' : 'Delete history';

  useFocusEffect(
    useCallback(() => {
      keychain.getCredential().then((credential) => setKeyIdSuffix(credential?.keyId.slice(-4)));
    }, [keychain]),
  );

  return (
    <>
      <SectionTitle>API key</SectionTitle>
      <ListCard>
        <ListRow
          leading={<IconBadge icon="key" />}
          title={hasCredential ? 'Replace key' : 'Add key'}
          value={keyIdSuffix && `Key ••••${keyIdSuffix}`}
          onPress={() => navigation.navigate('KeySetup')}
        />
        {(hasCredential || !isDemo) && (
          <ListRow
            leading={<IconBadge icon="trash-2" tone="negative" />}
            title={removeLabel}
            titleColor="negative"
            hasChevron={false}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ListCard>
      <DeleteHistorySheet
        isVisible={isConfirming}
        title={`${removeLabel}?`}
        message={`This deletes ${hasCredential ? 'your key and ' : ''}all your sales history from this device, clears your widgets and turns the reminder off.`}
        confirmLabel={hasCredential ? 'Remove key and history' : 'Delete all history'}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          dispatch(removeKey());
        }}
      />
    </>
  );
}
