import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { useSessionSync } from '@/src/hooks/sync/use-session-sync';
import { ServicesContext } from '@/src/providers/services-provider';
import { StateProvider } from '@/src/providers/state-provider';
import type { Services } from '@/src/services/services';
import { fontFiles, paperTheme } from '@/src/theme';

import { Icon, iconFontFiles, type IconName } from './ui/icon';

void SplashScreen.preventAutoHideAsync();

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

interface AppRootProps {
  services: Services;
  /** This is the `require.context` of the `app` directory. */
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

/** Hides the splash screen once the fonts have loaded and `useSessionSync` returns true. */
function Router({ routes }: Pick<AppRootProps, 'routes'>): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFontFiles });
  const isSessionKnown = useSessionSync();
  const isReady = isSessionKnown && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady && <ExpoRoot context={routes} />;
}

export function AppRoot({ services, routes }: AppRootProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <StateProvider>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
              <StatusBar style="dark" />
              <Router routes={routes} />
            </PaperProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </StateProvider>
    </ServicesContext>
  );
}
