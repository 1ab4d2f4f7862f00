import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { object, string, type InferType } from 'yup';
import type { Language } from '@/domain/types';
import { createTranslator } from '@/lang';
import { palettes, type Colors, type ColorScheme } from '@/theme';
import { useServices } from './services';

const SETTINGS_KEY = 'settings';

const settingsSchema = object({
  theme: string().oneOf(['system', 'light', 'dark']).default('system'),
  language: string().oneOf(['system', 'es', 'en']).default('system'),
}).json();

export type Settings = InferType<typeof settingsSchema>;

type SettingsContextValue = {
  settings: Settings;
  /** The language and scheme in force, with `system` resolved. */
  language: Language;
  colorScheme: ColorScheme;
  /** Applies the change at once. Rejects if it cannot be stored. */
  updateSettings(change: Partial<Settings>): Promise<void>;
};

const SettingsContext = createContext<SettingsContextValue | null>(null);

export function SettingsProvider({ children }: { children: ReactNode }) {
  const { keyValueStore, config, display } = useServices();
  const [settings, setSettings] = useState<Settings>();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    void keyValueStore
      .getItem(SETTINGS_KEY)
      .then((json) => settingsSchema.validate(json ?? {}))
      .catch(() => settingsSchema.getDefault())
      .then(setSettings);
  }, [keyValueStore]);

  const preference = settings?.theme ?? 'system';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const language =
    !settings || settings.language === 'system' ? config.deviceLanguage : settings.language;
  const translator = useMemo(() => createTranslator(language), [language]);

  useEffect(() => {
    display.applyTheme({ preference, backgroundColor: palettes[colorScheme].background });
  }, [display, preference, colorScheme]);

  const value = useMemo(
    () =>
      settings && {
        settings,
        language,
        colorScheme,
        async updateSettings(change: Partial<Settings>) {
          const nextSettings = { ...settings, ...change };
          setSettings(nextSettings);
          await keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(nextSettings));
        },
      },
    [settings, language, colorScheme, keyValueStore],
  );

  if (!value) return null;
  return (
    <SettingsContext value={value}>
      <I18nextProvider i18n={translator}>{children}</I18nextProvider>
    </SettingsContext>
  );
}

export function useSettings(): SettingsContextValue {
  const value = use(SettingsContext);
  if (!value) throw new Error('useSettings must be called inside <SettingsProvider>');
  return value;
}

export function useLanguage(): Language {
  return useSettings().language;
}

export function useColors(): Colors {
  return palettes[useSettings().colorScheme];
}
