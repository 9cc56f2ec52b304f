import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/buttons/IconButton';
import { SPACE } from '@/constants/spacing';
import { useAppNavigation } from '@/hooks/screens/useAppNavigation';
import { Screen } from './Screen';

/** A scrolling page over the tabs, with a way back. */
export function PageScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  const backButton = (
    <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
  );
  return (
    <Screen title={title} leading={backButton}>
      <ScrollView
        contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: bottom + SPACE.xl }}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
