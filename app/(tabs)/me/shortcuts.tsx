import { useTranslation } from 'react-i18next';

import ShortcutEditor from '@/components/me/shortcuts/ShortcutEditor';
import QueryBody from '@/components/ui/QueryBody';
import Screen from '@/components/ui/Screen';
import { useShortcuts } from '@/hooks/useShortcuts';

export default function ShortcutsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('shortcuts.edit')} isMemberOnly>
      <QueryBody query={useShortcuts()}>{(pinnedKeys) => <ShortcutEditor pinnedKeys={pinnedKeys} />}</QueryBody>
    </Screen>
  );
}
