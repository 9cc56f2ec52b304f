import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';

type ActionRowProps = {
  title: string;
  caption: string;
  action: { label: string; disabled: boolean; onPress(): void };
};

export function ActionRow({ title, caption, action }: ActionRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" muted>
          {caption}
        </AppText>
      </View>
      <Button {...action} emphasis="soft" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  // With less room than this, the button drops under the words.
  words: { flexGrow: 1, flexBasis: 160 },
});
