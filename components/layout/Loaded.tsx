import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';
import { EmptyState } from './EmptyState';

type LoadedProps<Data> = { query: UseQueryResult<Data>; children(data: Data): ReactNode };

/** Shows a query's data, and the loading and error states that every list and sheet shares. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { primary } = useColors();
  if (query.isPending) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={primary.strong}
        style={styles.spinner}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This could not be loaded"
        message="Nothing has been lost."
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACE.xxl },
});
