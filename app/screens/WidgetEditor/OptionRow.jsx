import { useState } from 'react';
import { FlatList } from 'react-native';

import { BottomSheet } from '../../components/common/BottomSheet';
import { ListRow } from '../../components/common/ListRow';

/** A row that shows the chosen one of `{ value, label, note }` options, and opens a sheet of them. */
export function OptionRow({ title, options, value, fallbackLabel, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? fallbackLabel;
  return (
    <>
      <ListRow title={title} value={label} onPress={() => setIsOpen(true)} />
      <BottomSheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <FlatList
          data={options}
          keyExtractor={(option) => `option:${option.value}`}
          renderItem={({ item: option }) => (
            <ListRow
              title={option.label}
              subtitle={option.note}
              isSelected={option.value === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          )}
        />
      </BottomSheet>
    </>
  );
}
