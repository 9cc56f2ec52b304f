import type { IconName } from '@/constants/icons';

export type BannerContent = {
  icon: IconName;
  message: string;
  /** Dark, for the one banner that must not be missed. */
  strong?: boolean;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
};
