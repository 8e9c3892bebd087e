import type { Topic } from '@tonkla/domain/schemas/content';

import SwitchRow from '@/components/ui/SwitchRow';
import { useTopicFollow } from '@/hooks/useLearning';

interface TopicRowProps {
  topic: Topic;
}

export default function TopicRow({ topic }: TopicRowProps) {
  const { isFollowed, toggleFollow } = useTopicFollow(topic.id);
  return <SwitchRow icon="topic" title={topic.name} value={isFollowed} onChange={toggleFollow} />;
}
