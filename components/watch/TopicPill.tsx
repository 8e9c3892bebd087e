import type { Topic } from '@tonkla/domain/schemas/content';

import Pill from '@/components/ui/Pill';
import { useTopicFollow } from '@/hooks/useLearning';

interface TopicPillProps {
  topic: Topic;
}

export default function TopicPill({ topic }: TopicPillProps) {
  const { isFollowed, toggleFollow } = useTopicFollow(topic.id);
  return <Pill isSubtle role="checkbox" label={topic.name} isSelected={isFollowed} onPress={toggleFollow} />;
}
