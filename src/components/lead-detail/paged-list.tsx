import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';

const PAGE_SIZE = 30;

interface PagedListProps<Item> {
  items: readonly Item[];
  initialCount: number;
  moreLabel: string;
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactNode;
}

/** Renders the first items and a button for more, so that a long history opens quickly. */
export function PagedList<Item>({
  items,
  initialCount,
  moreLabel,
  renderItem,
}: PagedListProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          isCompact
          variant="text"
          label={moreLabel}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
