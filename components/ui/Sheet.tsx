import { Actionsheet, ActionsheetBackdrop, ActionsheetContent } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSessionState } from '@/hooks/useSession';
import { makeStyles } from '@/utils/makeStyles';

import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

const MAX_HEIGHT_RATIO = 0.7;

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  children: ReactNode;
}

export default function Sheet({ title, isOpen, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // Overlays are drawn above the lock screen.
  const isLocked = useSessionState('isLocked');
  return (
    <Actionsheet isOpen={isOpen && !isLocked} onClose={onClose}>
      <ActionsheetBackdrop tabIndex={-1} />
      <ActionsheetContent
        aria-label={title}
        style={StyleSheet.flatten([styles.content, { paddingBottom: insets.bottom }])}
      >
        <Row isSpread style={styles.header}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView tabIndex={0} style={{ maxHeight: height * MAX_HEIGHT_RATIO }} contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
      </ActionsheetContent>
    </Actionsheet>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.maxContentWidth,
    borderTopLeftRadius: radius.chip,
    borderTopRightRadius: radius.chip,
    backgroundColor: colors.page,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  header: { paddingHorizontal: space.gutter, paddingTop: space.card },
  body: { padding: space.gutter, paddingTop: space.md, gap: space.card },
}));
