import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/layout/Notice';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';
import { useNow } from '@/hooks/app/useNow';
import { useFeed } from '@/hooks/feed/useFeed';
import { lastChecked } from '@/utils/closures/closureWording';
import { warningNotices } from '@/utils/tours/warningWording';
import type { RouteWarning } from '@/utils/tours/warnings';

/** Every warning of a route, with its reason, and how fresh the closures behind them are. */
export function WarningList({ warnings }: { warnings: RouteWarning[] }): ReactNode {
  const { caution } = useColors();
  const now = useNow();
  const checked = lastChecked(
    useFeed(({ lastSyncAt }) => lastSyncAt),
    now,
  );
  return (
    <View style={styles.list}>
      {warningNotices(warnings, now).map(({ lines, ...notice }) => (
        <Notice key={notice.title} {...notice}>
          {lines.map((line, index) => (
            <AppText key={index} variant="caption">
              {line}
            </AppText>
          ))}
        </Notice>
      ))}
      <AppText variant="caption" muted color={checked.isStale ? caution.strong : undefined}>
        {checked.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
});
