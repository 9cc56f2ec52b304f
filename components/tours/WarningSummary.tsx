import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/badges/Badge';
import { Tappable } from '@/components/buttons/Tappable';
import { Notice } from '@/components/layout/Notice';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import { useNow } from '@/hooks/app/useNow';
import { warningNotices } from '@/utils/tours/warningWording';
import { isGrave, type RouteWarning } from '@/utils/tours/warnings';
import { WarningList } from './WarningList';

/** A route's gravest warning. A tap opens them all. */
export function WarningSummary({ warnings }: { warnings: RouteWarning[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const gravest = warningNotices(warnings, useNow()).at(0);
  useAnnouncement(gravest?.title);
  if (gravest === undefined) return null;

  const { tone, icon, title, lines } = gravest;
  const notice = (
    <Notice tone={tone} icon={icon} title={title}>
      <AppText variant="caption" numberOfLines={2}>
        {lines[0]}
      </AppText>
      {warnings.length > 1 && (
        <AppText variant="captionStrong">{`See ${warnings.length - 1} more`}</AppText>
      )}
    </Notice>
  );
  // Most winter tours cross a gated road, so that alone takes little of the map's room.
  const aside = (
    <View style={styles.aside}>
      <Badge tone={tone} icon={icon} label={title} />
    </View>
  );

  return (
    <>
      <Tappable hitSlop={SPACE.md} onPress={() => setIsOpen(true)}>
        {warnings.some(isGrave) ? notice : aside}
      </Tappable>
      {isOpen && (
        <ModalSheet title="Along this route" height="70%" onClose={() => setIsOpen(false)}>
          <WarningList warnings={warnings} />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  aside: { alignItems: 'flex-start' },
});
