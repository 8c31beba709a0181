// The list that fills a screen, drawing only the rows near the window.
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useContentPadding } from './screen';

export function LongList<Item>(props: FlashListProps<Item>): ReactNode {
  const padding = useContentPadding();
  // In a browser a covered screen has no size. A list that changed there would measure nothing and stay blank.
  const [hasRoom, setHasRoom] = useState(true);
  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setHasRoom(nativeEvent.layout.height > 0)}>
      {hasRoom && (
        <FlashList maintainVisibleContentPosition={{ disabled: true }} contentContainerStyle={padding} {...props} />
      )}
    </View>
  );
}
