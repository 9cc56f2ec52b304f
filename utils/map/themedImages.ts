import type { Palette } from '@/constants/colors/types';

/** The sprite holds each of these once for each theme. */
export type ThemedImage =
  | 'town'
  | 'peak'
  | 'pass'
  | 'route-plate'
  | 'line-hatch'
  | 'area-hatch'
  | 'closure-badge'
  | 'no-wheels-badge'
  | 'heading'
  | 'destinations-cluster'
  | 'amenities-cluster'
  | 'businesses-cluster';

export function themedImage(image: ThemedImage, { scheme }: Palette): string {
  return `${image}-${scheme}`;
}
