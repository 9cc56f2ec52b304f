import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClosureRow } from '@/components/features/ClosureRow';
import { FeatureRow } from '@/components/features/FeatureRow';
import { Loaded } from '@/components/layout/Loaded';
import { Separator } from '@/components/layout/Separator';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { readShortList, type ShortListItem } from '@/data/finder/readShortList';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import type { ShortList } from '@/stores/selectionStore';
import { SelectionHeader } from './SelectionHeader';

export function ShortListSheet({ list }: { list: ShortList }): ReactNode {
  const { title, featureIds, from, tappedAt } = list;
  const { follow } = useStores().selection.getState();
  const { bottom } = useSafeAreaInsets();
  const query = useFeedQuery(['short list', featureIds], (db) => readShortList(db, featureIds));

  function renderItem({ item }: ListRenderItemInfo<ShortListItem>): ReactElement {
    const open = (): void => follow({ type: 'feature', featureId: item.id, tappedAt });
    if (item.summary) return <FeatureRow summary={item.summary} from={from} onPress={open} />;
    return <ClosureRow closures={item.closures} onPress={open} />;
  }

  return (
    <>
      <SelectionHeader title={title} />

      <BottomSheetFlatList
        data={query.data ?? []}
        ListEmptyComponent={
          <Loaded query={query}>
            {() => <AppText muted>These are not on this phone.</AppText>}
          </Loaded>
        }
        renderItem={renderItem}
        ItemSeparatorComponent={Separator}
        contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: bottom }}
      />
    </>
  );
}
