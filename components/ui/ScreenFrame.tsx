import { useFocusEffect } from '@react-navigation/native';
import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsMember } from '@/hooks/useSession';
import { useServices } from '@/services/context';
import { makeStyles } from '@/utils/makeStyles';

import EmptyState from './EmptyState';
import ScrollBody from './ScrollBody';
import StaleBanner from './StaleBanner';

interface ScreenFrameProps {
  header: ReactNode;
  /** The tab bar then keeps the content clear of the home indicator. */
  hasTabBar?: boolean;
  /** Shows a visitor the way to Sign-in instead of `children`. */
  isMemberOnly?: boolean;
  children: ReactNode;
}

export default function ScreenFrame({ header, hasTabBar, isMemberOnly, children }: ScreenFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMember = useIsMember();
  const { session } = useServices().stores;

  useFocusEffect(
    useCallback(() => {
      if (isMember) session.setState({ isLastScreenPublic: !isMemberOnly });
    }, [isMember, isMemberOnly, session]),
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom }]}>
        {header}
        <StaleBanner />
        {isMemberOnly && !isMember ? (
          <ScrollBody>
            <EmptyState
              icon="signIn"
              message={t('auth.required')}
              actionLabel={t('auth.signIn')}
              onAction={() => router.push('/sign-in')}
            />
          </ScrollBody>
        ) : (
          children
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
