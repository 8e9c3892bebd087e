import { getProgressFraction } from '@tonkla/domain/content';
import type { ContentSummary } from '@tonkla/domain/schemas/content';
import type { ContentProgress } from '@tonkla/domain/schemas/learning';
import { useTranslation } from 'react-i18next';

import ProgressBar from '@/components/ui/ProgressBar';

interface LearningProgressProps {
  content: ContentSummary;
  progress: ContentProgress | undefined;
}

/** A course always shows its progress, and other content once it is started. */
export default function LearningProgress({ content, progress }: LearningProgressProps) {
  const { t } = useTranslation();
  const fraction = getProgressFraction(content, progress);
  const lessonCount = content.lessonIds.length;
  if (progress?.done) return <ProgressBar fraction={1} label={t('watch.done')} />;
  if (lessonCount > 0)
    return (
      <ProgressBar
        fraction={fraction}
        label={t('watch.lessonProgress', { doneCount: Math.round(fraction * lessonCount), lessonCount })}
      />
    );
  return (
    fraction > 0 && (
      <ProgressBar fraction={fraction} label={t('watch.percentWatched', { percent: Math.ceil(fraction * 100) })} />
    )
  );
}
