import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useThemeStore } from '@/store/themeStore';
import { IsDarkThemeContext } from '@/theme';

export function ThemeHost({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme();
  const preference = useThemeStore((state) => state.preference);
  const scheme = preference === 'system' ? systemScheme : preference;
  return <IsDarkThemeContext value={scheme === 'dark'}>{children}</IsDarkThemeContext>;
}
