import { formatYear } from '@tonkla/domain/dateFormat';
import { useTranslation } from 'react-i18next';

import type { ChoiceProps } from '@/components/ui/choiceProps';
import Segments from '@/components/ui/Segments';
import { useLanguage } from '@/hooks/useSettings';

type YearSegmentsProps = Pick<ChoiceProps<number>, 'values' | 'selected' | 'onSelect'>;

export default function YearSegments(props: YearSegmentsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return <Segments {...props} label={t('common.year')} getLabel={(year) => formatYear(year, language)} />;
}
