import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {type Ref, useLayoutEffect, useRef} from 'react';
import {View, type ViewProps} from 'react-native';

const NO_SCROLL_ANCHOR = {disabled: true};

/** FlashList throws if a row reports its layout after the list has shrunk past its index. */
function Cell({onLayout, ...props}: ViewProps & {ref?: Ref<View>}) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return (
    <View {...props} onLayout={event => currentHandler.current?.(event)} />
  );
}

/** A FlashList for rows that a search, a filter or a sync can replace at any moment. */
export function VirtualList<Row>(props: FlashListProps<Row>) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
