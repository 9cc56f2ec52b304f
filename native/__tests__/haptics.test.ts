import { notificationAsync } from 'expo-haptics';
import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

it('plays a warning as the system’s own', () => {
  haptics.play('warning');

  expect(notificationAsync).toHaveBeenCalledWith('warning');
});
