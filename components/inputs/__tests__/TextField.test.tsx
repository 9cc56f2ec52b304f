import { renderAsync } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TextField } from '../TextField';

it('has a screen reader say its error', async () => {
  await renderAsync(<TextField label="Tour name" error="Give the tour a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Give the tour a name.');
});
