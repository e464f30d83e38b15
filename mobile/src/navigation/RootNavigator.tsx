import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { Screen, ToastStack } from '../components/ui';
import { AccountContext, useAppServices } from '../hooks/services';
import { type ColorScheme, PALETTES, useScheme } from '../theme';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

/** The navigator's background shows during transitions. */
function createNavigationTheme(scheme: ColorScheme): Theme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: PALETTES[scheme].page },
  };
}

export function RootNavigator(): ReactElement {
  const scheme = useScheme();
  const sessionState = useStore(useAppServices().session.store);

  if (sessionState.status === 'restoring') {
    return <Screen>{null}</Screen>;
  }
  return (
    <NavigationContainer theme={createNavigationTheme(scheme)}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {sessionState.status === 'signedIn' ? (
        <AccountContext value={sessionState.account}>
          <QueryClientProvider client={sessionState.account.queryClient}>
            <SignedInStack />
          </QueryClientProvider>
        </AccountContext>
      ) : (
        <SignedOutStack />
      )}
      <ToastStack />
    </NavigationContainer>
  );
}
