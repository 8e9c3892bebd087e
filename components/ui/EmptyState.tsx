import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { makeStyles } from '@/utils/makeStyles';

import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';
import Text from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  message: string;
  actionLabel?: string;
  onAction?(): void;
}

export default function EmptyState({ icon, tone, message, actionLabel, onAction }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} shape="circle" />
      <Text color="secondaryText" align="center">
        {message}
      </Text>
      {actionLabel !== undefined && onAction && (
        <Button label={actionLabel} variant="secondary" isCompact onPress={onAction} />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { alignItems: 'center', paddingVertical: space.gutter },
}));
