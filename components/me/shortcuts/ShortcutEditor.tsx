import Feather from '@expo/vector-icons/Feather';
import { MAX_SHORTCUT_COUNT } from '@tonkla/domain/schemas/shortcuts';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import Caption from '@/components/ui/Caption';
import GroupHeading from '@/components/ui/GroupHeading';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import Touchable from '@/components/ui/Touchable';
import { SERVICES, SERVICE_KEYS, type ServiceKey } from '@/constants/services';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSaveShortcuts } from '@/hooks/useShortcuts';
import { useServices } from '@/services/context';
import { ignoreError } from '@/utils/ignoreError';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

import PinnedShortcutRow from './PinnedShortcutRow';

interface ShortcutEditorProps {
  pinnedKeys: ServiceKey[];
}

export default function ShortcutEditor({ pinnedKeys }: ShortcutEditorProps) {
  const { t } = useTranslation();
  const { showToast } = useServices();
  const { colors, size } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const saveKeys = useSaveShortcuts();

  function changeShortcuts(serviceKeys: ServiceKey[]): void {
    if (!isOnline) {
      showToast({ kind: 'info', title: t('common.needsConnection') });
    } else if (serviceKeys.length > MAX_SHORTCUT_COUNT) {
      showToast({ kind: 'error', title: t('shortcuts.limitReached', { limit: MAX_SHORTCUT_COUNT }) });
    } else {
      selectionAsync().catch(ignoreError);
      saveKeys(serviceKeys);
    }
  }

  function renderAvailableService(serviceKey: ServiceKey): ReactElement {
    const name = t(`services.${serviceKey}.name`);
    return (
      <Touchable
        key={serviceKey}
        aria-label={t('shortcuts.add', { name })}
        onPress={() => changeShortcuts([...pinnedKeys, serviceKey])}
      >
        <ListRow
          icon={SERVICES[serviceKey].icon}
          title={name}
          trailing={<Feather name="plus" size={size.icon} color={colors.accentText} aria-hidden />}
        />
      </Touchable>
    );
  }

  return (
    <ReorderableList
      data={pinnedKeys}
      keyExtractor={(serviceKey) => serviceKey}
      onReorder={({ from, to }) => changeShortcuts(reorderItems(pinnedKeys, from, to))}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <PinnedShortcutRow
          serviceKey={item}
          isFirst={index === 0}
          isLast={index === pinnedKeys.length - 1}
          onMove={(offset) => changeShortcuts(reorderItems(pinnedKeys, index, index + offset))}
          onRemove={() => changeShortcuts(pinnedKeys.filter((serviceKey) => serviceKey !== item))}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <GroupHeading title={t('shortcuts.pinned', { pinnedCount: pinnedKeys.length, limit: MAX_SHORTCUT_COUNT })} />
          <Caption>{t(pinnedKeys.length > 0 ? 'shortcuts.dragHint' : 'shortcuts.empty')}</Caption>
        </View>
      }
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        <RowGroup title={t('shortcuts.available')}>
          {SERVICE_KEYS.filter((serviceKey) => !pinnedKeys.includes(serviceKey)).map(renderAvailableService)}
        </RowGroup>
      }
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.section },
  header: { paddingVertical: space.sm },
  footer: { marginTop: space.card },
}));
