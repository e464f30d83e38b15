import type { Page } from '@kikir/common';
import type { InfiniteData } from '@tanstack/react-query';

export function getItems<Item>(
  data: InfiniteData<Page<Item>> | undefined,
): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/** Replaces the items of each page, and keeps its other fields. */
export function mapPageItems<ItemPage extends Page<unknown>>(
  data: InfiniteData<ItemPage>,
  mapItems: (items: ItemPage['items'], pageIndex: number) => ItemPage['items'],
): InfiniteData<ItemPage> {
  return {
    ...data,
    pages: data.pages.map((page, pageIndex) => ({
      ...page,
      items: mapItems(page.items, pageIndex),
    })),
  };
}
