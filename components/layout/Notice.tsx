import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/constants/colors/types';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';

type NoticeProps = {
  tone: Tone;
  icon: IconName | ReactElement;
  title: string;
  children?: ReactNode;
};

/** A tinted box for a status or a warning. */
export function Notice({ tone, icon, title, children }: NoticeProps): ReactNode {
  const { strong, soft } = useColors()[tone];
  return (
    <View style={[styles.notice, { backgroundColor: soft }]}>
      {typeof icon === 'string' ? <Icon name={icon} size={22} color={strong} /> : icon}
      <View style={styles.words}>
        <AppText variant="rowTitle" color={strong}>
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.button },
  words: { flex: 1, gap: SPACE.xs / 2 },
});
