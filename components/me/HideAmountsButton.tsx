import { useTranslation } from 'react-i18next';

import IconButton from '@/components/ui/IconButton';
import { useSetting } from '@/hooks/useSettings';

export default function HideAmountsButton() {
  const { t } = useTranslation();
  const [areHidden, setAreHidden] = useSetting('areAmountsHidden');
  return (
    <IconButton
      variant="hero"
      icon={areHidden ? 'eye-off' : 'eye'}
      label={t(areHidden ? 'privacy.showAmounts' : 'privacy.hideAmounts')}
      onPress={() => setAreHidden(!areHidden)}
    />
  );
}
