import { type ReactNode, useState } from 'react';
import { Tappable } from '@/components/buttons/Tappable';
import { Notice } from '@/components/layout/Notice';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { AppText } from '@/components/text/AppText';
import { useNow } from '@/hooks/app/useNow';
import { warningNotices } from '@/utils/tours/warningWording';
import type { RouteWarning } from '@/utils/tours/warnings';
import { WarningList } from './WarningList';

/** A route's gravest warning. A tap opens them all. */
export function WarningSummary({ warnings }: { warnings: RouteWarning[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const gravest = warningNotices(warnings, useNow()).at(0);
  if (gravest === undefined) return null;

  return (
    <>
      <Tappable aria-live="polite" onPress={() => setIsOpen(true)}>
        <Notice tone={gravest.tone} icon={gravest.icon} title={gravest.title}>
          <AppText variant="caption" numberOfLines={2}>
            {gravest.lines[0]}
          </AppText>
          {warnings.length > 1 && (
            <AppText variant="captionStrong">{`See all ${warnings.length}`}</AppText>
          )}
        </Notice>
      </Tappable>
      {isOpen && (
        <ModalSheet title="Along this route" height="70%" onClose={() => setIsOpen(false)}>
          <WarningList warnings={warnings} />
        </ModalSheet>
      )}
    </>
  );
}
