import { useTranslation } from 'react-i18next';

import { useScreenRefresh } from '@/hooks/useScreenQueries';

import IconButton from './IconButton';

interface RefreshButtonProps {
  variant?: 'card' | 'hero';
}

/** The alternative to pull-to-refresh, for people who cannot make the gesture. */
export default function RefreshButton({ variant }: RefreshButtonProps) {
  const { t } = useTranslation();
  const { isRefreshing, refreshScreen } = useScreenRefresh();
  return (
    <IconButton
      icon="refresh-cw"
      variant={variant}
      label={t('common.refresh')}
      isBusy={isRefreshing}
      onPress={refreshScreen}
    />
  );
}
