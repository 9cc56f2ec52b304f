import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SourceCredit } from '@/common/about';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { SectionTitle } from '@/components/text/SectionTitle';
import { SPACE } from '@/constants/spacing';
import { useNow } from '@/hooks/app/useNow';
import { formatDay } from '@/utils/format/dates';
import { joinFacts } from '@/utils/format/phrases';

type SourceListProps = { title: string; sources: SourceCredit[]; note: string };

export function SourceList({ title, sources, note }: SourceListProps): ReactNode {
  const now = useNow();
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card style={styles.list}>
        {sources.map(({ id, name, credit, licence, date }) => (
          <View key={id} accessible>
            <AppText variant="rowTitle">{name}</AppText>
            <AppText variant="caption" muted>
              {joinFacts([credit, licence, `as of ${formatDay(date, now, 'UTC')}`])}
            </AppText>
          </View>
        ))}
        <AppText>{note}</AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md },
});
