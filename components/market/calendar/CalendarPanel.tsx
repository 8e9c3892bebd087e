import { addCalendarDays, getBangkokDate, getMonthStart, type CalendarDate } from '@tonkla/domain/bangkokTime';
import { formatDatePattern } from '@tonkla/domain/dateFormat';
import { groupBy } from '@tonkla/domain/groupBy';
import { CORPORATE_ACTION_TYPES } from '@tonkla/domain/schemas/corporateActions';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Column from '@/components/ui/Column';
import EmptyState from '@/components/ui/EmptyState';
import GroupHeading from '@/components/ui/GroupHeading';
import ListRow from '@/components/ui/ListRow';
import ListSkeleton from '@/components/ui/ListSkeleton';
import LongList from '@/components/ui/LongList';
import Pill from '@/components/ui/Pill';
import Row from '@/components/ui/Row';
import RowGroup from '@/components/ui/RowGroup';
import Segments from '@/components/ui/Segments';
import { useCorporateActions } from '@/hooks/useCorporateActions';
import { useNow } from '@/hooks/useNow';
import { mapResource } from '@/hooks/useResource';
import { useMemberGuard } from '@/hooks/useSession';
import { useLanguage } from '@/hooks/useSettings';
import { useWatchlist } from '@/hooks/useWatchlist';

import ActionRow from './ActionRow';
import MarkGuide from './MarkGuide';
import MonthGrid from './MonthGrid';

const TYPE_FILTERS = ['all', ...CORPORATE_ACTION_TYPES] as const;

interface CalendarPanelProps {
  initialDate?: CalendarDate;
  startsWithWatchlist?: boolean;
}

export default function CalendarPanel({ initialDate, startsWithWatchlist = false }: CalendarPanelProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const guardMember = useMemberGuard();
  const today = getBangkokDate(useNow());
  const [month, setMonth] = useState(getMonthStart(initialDate ?? today));
  const [chosenDate, setChosenDate] = useState(initialDate);
  const [typeFilter, setTypeFilter] = useState<(typeof TYPE_FILTERS)[number]>('all');
  const [isWatchlistOnly, setIsWatchlistOnly] = useState(startsWithWatchlist);

  const followedSymbols = new Set(useWatchlist().data?.map((security) => security.symbol));
  const monthActions = useCorporateActions({ from: month, to: addCalendarDays(getMonthStart(month, 1), -1) });
  const filteredActions = (monthActions.data ?? []).filter(
    ({ type, symbol }) =>
      (typeFilter === 'all' || type === typeFilter) && (!isWatchlistOnly || followedSymbols.has(symbol)),
  );
  const actionsByDate = groupBy(filteredActions, (action) => action.exDate);

  // Until the user picks a day of this month, the next day with a mark is shown.
  const startDate = getMonthStart(today) === month ? today : month;
  const nextMarkedDate = filteredActions.find((action) => action.exDate >= startDate)?.exDate;
  const selectedDate = chosenDate && getMonthStart(chosenDate) === month ? chosenDate : (nextMarkedDate ?? startDate);

  function clearFilters(): void {
    setTypeFilter('all');
    setIsWatchlistOnly(false);
  }

  return (
    <LongList
      query={mapResource(monthActions, () => actionsByDate.get(selectedDate) ?? [])}
      getKey={(action) => action.id}
      renderItem={(action) => <ActionRow action={action} isLinked />}
      skeleton={<ListSkeleton rowCount={2} />}
      empty={
        typeFilter !== 'all' || isWatchlistOnly ? (
          <EmptyState
            icon="calendar"
            message={t('calendar.noMatches')}
            actionLabel={t('common.showAll')}
            onAction={clearFilters}
          />
        ) : (
          <EmptyState icon="calendar" message={t('calendar.noActions')} />
        )
      }
      header={
        <>
          <Column gap="xs">
            <Segments
              isSubtle
              label={t('calendar.type')}
              values={TYPE_FILTERS}
              selected={typeFilter}
              getLabel={(type) => t(`calendar.types.${type}`)}
              onSelect={setTypeFilter}
            />
            <Row>
              <Pill
                isSubtle
                role="checkbox"
                label={t('calendar.watchlistOnly')}
                isSelected={isWatchlistOnly}
                onPress={() => guardMember(() => setIsWatchlistOnly(!isWatchlistOnly))}
              />
            </Row>
          </Column>
          <MonthGrid
            month={month}
            today={today}
            selectedDate={selectedDate}
            actionsByDate={actionsByDate}
            onSelectDate={setChosenDate}
            onChangeMonth={setMonth}
          />
          <GroupHeading title={formatDatePattern(selectedDate, 'EEEE d MMMM yyyy', language)} />
        </>
      }
      footer={
        <RowGroup>
          <MarkGuide />
          <ListRow
            icon="clock"
            title={t('tradingInfo.title')}
            subtitle={t('tradingInfo.summary')}
            onPress={() => router.push('/trading-info')}
          />
        </RowGroup>
      }
    />
  );
}
