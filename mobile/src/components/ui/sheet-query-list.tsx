import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { ComponentProps } from 'react';

import { QueryList } from './query-list';

/** A `QueryList` whose scrolling cooperates with the drag gesture of a tall `Sheet`. */
export function SheetQueryList<Item extends { id: string }>(
  props: ComponentProps<typeof QueryList<Item>>,
) {
  const scrollComponent = useBottomSheetScrollableCreator();
  return <QueryList {...props} isRefreshable={false} renderScrollComponent={scrollComponent} />;
}
