import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import { LARGE_FONT_SCALE } from '@/components/ui/Grid';
import IconTile from '@/components/ui/IconTile';
import QueryView from '@/components/ui/QueryView';
import Section from '@/components/ui/Section';
import Skeleton from '@/components/ui/Skeleton';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { SERVICES } from '@/constants/services';
import { useOpenService } from '@/hooks/useOpenService';
import { useShortcuts } from '@/hooks/useShortcuts';
import { makeStyles } from '@/utils/makeStyles';

function openEditor(): void {
  router.push('/me/shortcuts');
}

export default function ShortcutsSection() {
  const { t } = useTranslation();
  const styles = useStyles();
  const shortcuts = useShortcuts();
  const openService = useOpenService();
  const tileWidth = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? '50%' : '25%';

  return (
    <Section
      title={t('shortcuts.title')}
      actionLabel={t('common.edit')}
      onAction={shortcuts.data?.length ? openEditor : undefined}
    >
      <QueryView
        query={shortcuts}
        skeleton={<Skeleton height={120} />}
        empty={
          <EmptyState
            icon="service"
            message={t('shortcuts.empty')}
            actionLabel={t('shortcuts.addFirst')}
            onAction={openEditor}
          />
        }
      >
        {(serviceKeys) => (
          <Card isFlush style={styles.grid}>
            {serviceKeys.map((serviceKey) => (
              <Touchable
                key={serviceKey}
                testID="shortcut"
                onPress={() => openService(serviceKey)}
                style={[styles.tile, { width: tileWidth }]}
              >
                <IconTile icon={SERVICES[serviceKey].icon} shape="circle" />
                <Text variant="captionStrong" align="center">
                  {t(`services.${serviceKey}.name`)}
                </Text>
              </Touchable>
            ))}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    paddingVertical: space.card,
    paddingHorizontal: space.xs,
  },
  tile: { alignItems: 'center', justifyContent: 'flex-start', gap: space.xs, paddingHorizontal: 2 },
}));
