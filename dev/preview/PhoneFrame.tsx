import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SwitchPanel } from './SwitchPanel';
import './preview.css';

const WIDTH_WITH_ROOM_FOR_PANEL = 760;

/** In a wide window, a phone beside its switches. In a narrow one, the app alone. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactNode {
  const isWide = useWindowDimensions().width >= WIDTH_WITH_ROOM_FOR_PANEL;
  return (
    <div className={isWide ? 'desk wide' : 'desk'}>
      <div className="phone">{children}</div>
      {isWide && <SwitchPanel />}
    </div>
  );
}
