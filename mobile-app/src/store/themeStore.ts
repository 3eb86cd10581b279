import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'light' | 'dark';

/** The theme belongs to the phone, not to the signed-in user. */
export const useThemeStore = create(
  persist<{ preference: ThemePreference }>(() => ({ preference: 'system' }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
