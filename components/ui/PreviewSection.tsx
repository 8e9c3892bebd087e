import type { ReactElement, ReactNode } from 'react';

import type { Resource } from '@/hooks/useResource';

import ListSkeleton from './ListSkeleton';
import QueryView from './QueryView';
import RowGroup from './RowGroup';
import Section from './Section';

interface PreviewSectionProps<Item> {
  title: string;
  query: Resource<Item[]>;
  /** Defaults to all items. */
  maxItemCount?: number;
  /** Must give its element a key. */
  renderItem(item: Item): ReactElement;
  empty: ReactNode;
  onSeeAll?(): void;
}

/** A titled card with the first items of a list. */
export default function PreviewSection<Item>({
  title,
  query,
  maxItemCount,
  renderItem,
  empty,
  onSeeAll,
}: PreviewSectionProps<Item>) {
  return (
    <Section title={title} onAction={query.data?.length ? onSeeAll : undefined}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />} empty={empty}>
        {(items) => <RowGroup>{items.slice(0, maxItemCount).map(renderItem)}</RowGroup>}
      </QueryView>
    </Section>
  );
}
