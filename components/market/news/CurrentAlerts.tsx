import { formatDateTime } from '@tonkla/domain/dateFormat';
import { useTranslation } from 'react-i18next';

import Notice from '@/components/ui/Notice';
import Touchable from '@/components/ui/Touchable';
import { useCurrentAlerts } from '@/hooks/useNews';
import { useLanguage } from '@/hooks/useSettings';
import { openNewsItem } from '@/utils/navigation';

import { SEVERITY_APPEARANCES } from './severity';

interface CurrentAlertsProps {
  symbol?: string;
}

export default function CurrentAlerts({ symbol }: CurrentAlertsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return useCurrentAlerts(symbol).map(({ id, title, severity, publishedAt }) => (
    <Touchable key={id} onPress={() => openNewsItem(id)}>
      <Notice
        {...SEVERITY_APPEARANCES[severity]}
        title={title}
        detail={`${t(`news.severities.${severity}`)} · ${formatDateTime(publishedAt, language)}`}
      />
    </Touchable>
  ));
}
