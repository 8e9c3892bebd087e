import type { Ticket } from '@tonkla/domain/schemas/tickets';
import type { ReactNode } from 'react';

import EmptyState from '@/components/ui/EmptyState';
import ListSkeleton from '@/components/ui/ListSkeleton';
import LongList from '@/components/ui/LongList';
import type { Resource } from '@/hooks/useResource';

import TicketCard from './TicketCard';

interface TicketListProps {
  tickets: Resource<Ticket[]>;
  header: ReactNode;
  emptyMessage: string;
}

export default function TicketList({ tickets, header, emptyMessage }: TicketListProps) {
  return (
    <LongList
      layout="cards"
      query={tickets}
      header={header}
      getKey={(ticket) => ticket.id}
      renderItem={(ticket) => <TicketCard ticket={ticket} />}
      skeleton={<ListSkeleton rowCount={2} />}
      empty={<EmptyState icon="message" message={emptyMessage} />}
    />
  );
}
