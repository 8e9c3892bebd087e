import { CONTENT_TYPES } from '@tonkla/domain/schemas/content';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/ui/EmptyState';
import ListSkeleton from '@/components/ui/ListSkeleton';
import LongList from '@/components/ui/LongList';
import Pill from '@/components/ui/Pill';
import Row from '@/components/ui/Row';
import SearchField from '@/components/ui/SearchField';
import Segments from '@/components/ui/Segments';
import Text from '@/components/ui/Text';
import Toolbar from '@/components/ui/Toolbar';
import Touchable from '@/components/ui/Touchable';
import { useContentFeed } from '@/hooks/useContent';
import { useFollowedTopicIds } from '@/hooks/useLearning';
import { useSearchText } from '@/hooks/useSearchText';
import { useMemberGuard } from '@/hooks/useSession';

import ContentCard from './ContentCard';
import PlaylistCarousel from './PlaylistCarousel';

const TYPE_FILTERS = ['all', ...CONTENT_TYPES] as const;

function openTopics(): void {
  router.push('/watch/topics');
}

export default function WatchFeed() {
  const { t } = useTranslation();
  const guardMember = useMemberGuard();
  const { text, setText, query } = useSearchText();
  const [typeFilter, setTypeFilter] = useState<(typeof TYPE_FILTERS)[number]>('all');
  const [isFollowedOnly, setIsFollowedOnly] = useState(false);
  const followedTopicIds = useFollowedTopicIds();
  const feed = useContentFeed({
    q: query || undefined,
    type: typeFilter === 'all' ? undefined : typeFilter,
    topics: isFollowedOnly ? followedTopicIds : undefined,
  });
  const isFiltered = query !== '' || typeFilter !== 'all' || isFollowedOnly;

  function clearFilters(): void {
    setText('');
    setTypeFilter('all');
    setIsFollowedOnly(false);
  }

  function renderEmpty(): ReactNode {
    if (!isFiltered) return <EmptyState icon="watch" message={t('watch.empty')} />;
    if (isFollowedOnly && followedTopicIds.length === 0)
      return (
        <EmptyState
          icon="topic"
          message={t('watch.noFollowedTopics')}
          actionLabel={t('watch.chooseTopics')}
          onAction={openTopics}
        />
      );
    return (
      <EmptyState
        icon="search"
        message={t('watch.noMatches')}
        actionLabel={t('common.showAll')}
        onAction={clearFilters}
      />
    );
  }

  return (
    <>
      <Toolbar>
        <SearchField label={t('watch.search')} value={text} onChangeText={setText} />
        <Segments
          label={t('watch.type')}
          values={TYPE_FILTERS}
          selected={typeFilter}
          getLabel={(type) => t(`watch.types.${type}`)}
          onSelect={setTypeFilter}
        />
      </Toolbar>
      <LongList
        key={`${typeFilter}:${query}`}
        layout="cards"
        query={feed}
        getKey={(content) => content.id}
        renderItem={(content) => <ContentCard content={content} />}
        skeleton={<ListSkeleton heroHeight={196} rowCount={1} />}
        empty={renderEmpty()}
        header={
          <>
            <Row isSpread isWrapping>
              <Pill
                isSubtle
                role="checkbox"
                label={t('watch.followedOnly')}
                isSelected={isFollowedOnly}
                onPress={() => guardMember(() => setIsFollowedOnly(!isFollowedOnly))}
              />
              <Touchable onPress={openTopics}>
                <Text variant="bodyStrong" color="accentText">
                  {t('watch.chooseTopics')}
                </Text>
              </Touchable>
            </Row>
            {!isFiltered && <PlaylistCarousel />}
            {!isFiltered && Boolean(feed.data?.length) && (
              <Text role="heading" aria-level={2} variant="heading">
                {t('watch.latest')}
              </Text>
            )}
          </>
        }
      />
    </>
  );
}
