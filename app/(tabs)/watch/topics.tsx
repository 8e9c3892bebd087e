import { useTranslation } from 'react-i18next';

import Column from '@/components/ui/Column';
import EmptyState from '@/components/ui/EmptyState';
import QueryScreen from '@/components/ui/QueryScreen';
import RowGroup from '@/components/ui/RowGroup';
import Text from '@/components/ui/Text';
import TopicRow from '@/components/watch/TopicRow';
import { useTopics } from '@/hooks/useContent';

export default function TopicsScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('watch.chooseTopics')}
      query={useTopics()}
      empty={<EmptyState icon="topic" message={t('watch.noTopics')} />}
    >
      {(topics) => (
        <Column gap="md">
          <Text color="secondaryText">{t('watch.topicsIntroduction')}</Text>
          <RowGroup>
            {topics.map((topic) => (
              <TopicRow key={topic.id} topic={topic} />
            ))}
          </RowGroup>
        </Column>
      )}
    </QueryScreen>
  );
}
