import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/context/ThemeContext';
import { useOrigin } from '@/hooks/map/useOrigin';
import { RecentSearches } from './RecentSearches';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactNode {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const [typed, setTyped] = useState('');
  const [{ position }] = useState(useOrigin());
  const text = typed.trim();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.surface, paddingTop: top }]}
    >
      <SearchField value={typed} onChange={setTyped} />
      {text === '' ? (
        <RecentSearches from={position} />
      ) : (
        <SearchResults text={text} from={position} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
