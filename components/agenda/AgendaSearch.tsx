import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { MAX_TEXT_LENGTH } from '@/constants/limits';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { SearchResults } from './SearchResults';

interface AgendaSearchProps {
  onClose: () => void;
}

export function AgendaSearch({ onClose }: AgendaSearchProps): ReactElement {
  const [text, setText] = useState('');
  // The field renders each keystroke first; the next keystroke interrupts the results' render.
  const query = useDeferredValue(text.trim());

  useHardwareBack(useIsFocused(), onClose);

  return (
    <View className="flex-1" onAccessibilityEscape={onClose}>
      <View className="flex-row items-center gap-2 px-4 py-2">
        <IconButton label="Close search" icon="arrow-back" onPress={onClose} />
        <SearchField
          label="Search events"
          autoFocus
          maxLength={MAX_TEXT_LENGTH.title}
          value={text}
          onChangeText={setText}
          className="flex-1"
        />
      </View>
      {query === '' ? (
        <ScrollView keyboardDismissMode="on-drag" contentContainerClassName="px-4">
          <EmptyState
            icon="search"
            title="Find any event"
            message="Search by title, comment, client or location."
          />
        </ScrollView>
      ) : (
        <SearchResults query={query} />
      )}
    </View>
  );
}
