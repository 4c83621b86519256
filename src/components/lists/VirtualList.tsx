import type { ReactElement } from 'react';
import { type FlatListProps, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/theme/theme';

import { layoutStyles } from '../layouts/layoutStyles';

/** Reanimated skips it under the system's reduced motion setting. */
export const ROW_TRANSITION = LinearTransition.duration(200);

/** An ID, or a record with one. */
type Keyed = string | { id: string };

function getKey(item: Keyed): string {
  return typeof item === 'string' ? item : item.id;
}

interface VirtualListProps<Item> {
  items: Item[];
  renderItem: FlatListProps<Item>['renderItem'];
  header: ReactElement;
  footer?: ReactElement | false;
  /** Defaults to the gutter above the home indicator. */
  bottomPadding?: number;
}

/** A screen's list. It mounts only the rows near the viewport, so it opens as fast with 200 rows as with 5. */
export function VirtualList<Item extends Keyed>({
  items,
  renderItem,
  header,
  footer,
  bottomPadding,
}: VirtualListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Animated.FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={getKey}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={3}
      itemLayoutAnimation={ROW_TRANSITION}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={layoutStyles.column}
      ListFooterComponent={<View style={layoutStyles.column}>{footer}</View>}
      contentContainerStyle={[
        layoutStyles.content,
        { paddingBottom: bottomPadding ?? GUTTER + insets.bottom },
      ]}
    />
  );
}
