import { Stack } from 'expo-router';

import BackgroundTasks from '@/components/app/BackgroundTasks';
import LockGate from '@/components/app/LockGate';
import NavigationFrame from '@/components/app/NavigationFrame';
import OwnerBoundary from '@/components/app/OwnerBoundary';
import ToastHost from '@/components/ui/ToastHost';

export { default as ErrorBoundary } from '@/components/app/CrashScreen';

/** These routes must keep their state while a member signs in. The tabs' own stacks have the boundary instead. */
const PERSISTENT_ROUTES = ['(tabs)', '(auth)/sign-in'];

export default function RootLayout() {
  return (
    <NavigationFrame>
      <LockGate>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) =>
            PERSISTENT_ROUTES.includes(route.name) ? children : <OwnerBoundary>{children}</OwnerBoundary>
          }
        />
        <ToastHost />
      </LockGate>
      <BackgroundTasks />
    </NavigationFrame>
  );
}
