import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/spacing';

export const listStyles = StyleSheet.create({
  /** The content of a tab's list of cards. It fills the screen, so an empty state sits centred. */
  cards: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
