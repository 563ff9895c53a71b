export interface ListSection<Item> {
  /** An empty title draws no header. */
  title: string;
  items: readonly Item[];
}

/** Groups `items` by title, with the sections in order of first appearance. */
export function groupIntoSections<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): ListSection<Item>[] {
  const itemsByTitle = new Map<string, Item[]>();
  for (const item of items) {
    const title = getTitle(item);
    const sectionItems = itemsByTitle.get(title) ?? [];
    sectionItems.push(item);
    itemsByTitle.set(title, sectionItems);
  }
  return Array.from(itemsByTitle, ([title, sectionItems]) => ({ title, items: sectionItems }));
}
