import { AlertDialog, AlertDialogBackdrop, AlertDialogContent } from '@gluestack-ui/themed';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useSessionState } from '@/hooks/useSession';
import { makeStyles } from '@/utils/makeStyles';

import Button from './Button';
import Column from './Column';
import Text from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Not now". */
  dismissLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Called for either answer. */
  onClose(): void;
}

export default function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  dismissLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Overlays are drawn above the lock screen.
  const isLocked = useSessionState('isLocked');
  if (!isOpen || isLocked) return null;

  function handleConfirm(): void {
    onConfirm();
    onClose();
  }

  return (
    <AlertDialog isOpen onClose={onClose}>
      <AlertDialogBackdrop tabIndex={-1} />
      <AlertDialogContent aria-label={title} style={styles.content}>
        <ScrollView contentContainerStyle={styles.body}>
          <Column gap="sm">
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            <Text color="secondaryText" align="center">
              {message}
            </Text>
          </Column>
          <Column gap="xs">
            <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={handleConfirm} />
            <Button label={dismissLabel ?? t('common.notNow')} variant="text" onPress={onClose} />
          </Column>
        </ScrollView>
      </AlertDialogContent>
    </AlertDialog>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  content: {
    maxWidth: 360,
    maxHeight: '85%',
    borderRadius: radius.chip,
    backgroundColor: colors.card,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  body: { padding: space.section, paddingBottom: space.md, gap: space.gutter },
}));
