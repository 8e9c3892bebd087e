import { useTranslation } from 'react-i18next';

import RowGroup from '@/components/ui/RowGroup';
import SwitchRow from '@/components/ui/SwitchRow';
import { useChangeLock } from '@/hooks/useAppLock';
import { useSessionState } from '@/hooks/useSession';
import { useSetting } from '@/hooks/useSettings';

export default function PrivacySwitches() {
  const { t } = useTranslation();
  const [areAmountsHidden, setAreAmountsHidden] = useSetting('areAmountsHidden');
  const isLockEnabled = useSessionState('isLockEnabled');
  const changeLock = useChangeLock();
  return (
    <RowGroup>
      <SwitchRow
        icon="hidden"
        title={t('privacy.hideAmounts')}
        subtitle={t('privacy.hideAmountsHint')}
        value={areAmountsHidden}
        onChange={setAreAmountsHidden}
      />
      <SwitchRow
        icon="fingerprint"
        title={t('privacy.appLock')}
        subtitle={t('privacy.appLockHint')}
        value={isLockEnabled}
        onChange={changeLock}
      />
    </RowGroup>
  );
}
