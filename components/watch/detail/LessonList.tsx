import { formatDuration } from '@tonkla/domain/dateFormat';
import type { Lesson } from '@tonkla/domain/schemas/content';
import { useTranslation } from 'react-i18next';

import Chip from '@/components/ui/Chip';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';

interface LessonListProps {
  lessons: Lesson[];
  currentLessonId: string;
  completedLessonIds: string[];
  onSelect(lessonId: string): void;
}

export default function LessonList({ lessons, currentLessonId, completedLessonIds, onSelect }: LessonListProps) {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('watch.lessons')}>
      {lessons.map(({ id, title, durationSec }, index) => {
        const isCompleted = completedLessonIds.includes(id);
        const isCurrent = id === currentLessonId;
        return (
          <ListRow
            key={id}
            icon={isCompleted ? 'done' : 'watch'}
            tone={isCompleted ? 'up' : 'accent'}
            title={`${index + 1}. ${title}`}
            subtitle={[durationSec && formatDuration(durationSec), isCompleted && t('watch.done')]
              .filter(Boolean)
              .join(' · ')}
            trailing={isCurrent ? <Chip tone="accent" label={t('watch.currentLesson')} /> : undefined}
            onPress={isCurrent ? undefined : () => onSelect(id)}
          />
        );
      })}
    </RowGroup>
  );
}
