import type { ReactNode } from 'react';
import { SettingsButton } from '@/components/buttons/SettingsButton';
import { Screen } from './Screen';

type TabScreenProps = {
  title: string;
  /** A button to show before the gear. */
  action?: ReactNode;
  children: ReactNode;
};

export function TabScreen({ title, action, children }: TabScreenProps): ReactNode {
  const buttons = (
    <>
      {action}
      <SettingsButton />
    </>
  );
  return (
    <Screen title={title} trailing={buttons}>
      {children}
    </Screen>
  );
}
