import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { makeStyles } from '@/utils/makeStyles';

import Column from './Column';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

interface SectionProps {
  title: string;
  /** Defaults to "See all". */
  actionLabel?: string;
  onAction?(): void;
  children: ReactNode;
}

export default function Section({ title, actionLabel, onAction, children }: SectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = actionLabel ?? t('common.seeAll');
  return (
    <Column gap="md">
      <Row isSpread>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {onAction && (
          <Touchable aria-label={`${label}: ${title}`} onPress={() => onAction()} style={styles.action}>
            <Text variant="bodyStrong" color="accentText" align="right">
              {label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = makeStyles(({ space }) => ({
  // The touch target is taller than the heading, and must not move the content below it.
  action: { marginVertical: -space.md },
}));
