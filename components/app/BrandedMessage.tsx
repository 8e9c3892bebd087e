import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import Column from '@/components/ui/Column';
import Logo from '@/components/ui/Logo';
import Text from '@/components/ui/Text';
import { makeStyles } from '@/utils/makeStyles';

interface BrandedMessageProps {
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

/** Fills the screen when the app itself cannot be shown. */
export default function BrandedMessage({ title, message, children }: BrandedMessageProps) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <Column gap="md" align="center">
        <Logo size={72} />
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="sm">{children}</Column>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { position: 'absolute', inset: 0, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.section, gap: space.section },
}));
