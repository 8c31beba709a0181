// The list that fills a screen, drawing only the rows near the window.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useContentPadding } from './screen';

export function LongList<Item>(props: FlashListProps<Item>): ReactNode {
  const padding = useContentPadding();
  // In a browser a covered screen has no size. A list that changed there would measure nothing and stay blank.
  const [hasRoom, setHasRoom] = useState(true);
  const list = useRef<FlashListRef<Item>>(null);
  // So it is made anew when uncovered. Its place is kept by row, because the rows above are then only estimated.
  const place = useRef<{ index: number; viewOffset: number }>(undefined);

  function notePlace(offset: number): void {
    const index = list.current?.getFirstVisibleIndex() ?? -1;
    const row = index >= 0 && list.current!.getLayout(index);
    place.current = row ? { index, viewOffset: offset - list.current!.getFirstItemOffset() - row.y } : undefined;
  }

  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setHasRoom(nativeEvent.layout.height > 0)}>
      {hasRoom && (
        <FlashList
          ref={list}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={padding}
          onScroll={({ nativeEvent }) =>
            nativeEvent.layoutMeasurement.height > 0 && notePlace(nativeEvent.contentOffset.y)
          }
          onLoad={() => place.current && void list.current?.scrollToIndex(place.current)}
          {...props}
        />
      )}
    </View>
  );
}
