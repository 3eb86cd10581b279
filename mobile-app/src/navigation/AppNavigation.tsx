import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useStore } from 'zustand';
import { useAppScope } from '@/providers/appScope';
import { UserProviders } from '@/providers/UserProviders';
import { useColors, useIsDarkTheme } from '@/theme';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

export function AppNavigation() {
  const { isRestored, session } = useStore(useAppScope().sessionStore);
  const colors = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: colors.dangerSolid,
    },
  };

  if (!isRestored) {
    return null;
  }
  // The key discards the navigation state and the user scope when the user changes.
  return (
    <NavigationContainer key={session?.user.id} theme={theme} onReady={SplashScreen.hide}>
      {session ? (
        <UserProviders session={session}>
          <SignedInStack />
        </UserProviders>
      ) : (
        <SignedOutStack />
      )}
    </NavigationContainer>
  );
}
