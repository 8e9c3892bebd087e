import { Stack } from 'expo-router';

import OwnerBoundary from './OwnerBoundary';

export default function TabStack() {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <OwnerBoundary>{children}</OwnerBoundary>}
    />
  );
}
