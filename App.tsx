import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import AppearanceProvider from '@/components/app/AppearanceProvider';
import { FONT_ASSETS } from '@/constants/fonts';
import type { Platform } from '@/platform/types';
import { ServicesContext } from '@/services/context';
import { createServices, type Services } from '@/services/createServices';

import { routeContext } from './routeContext';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  platform: Platform;
}

export default function App({ platform }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [servicesPromise] = useState(() => createServices(platform));
  const [services, setServices] = useState<Services>();
  const isReady = services !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void servicesPromise.then(setServices);
  }, [servicesPromise]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <AppearanceProvider>
          <ExpoRoot context={routeContext} />
        </AppearanceProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
