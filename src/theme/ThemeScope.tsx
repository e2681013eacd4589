import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

import { getRgbChannels, palettes, type Colors, type ColorScheme } from './tokens';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

function createColorVariables(colors: Colors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [`--${name}`, getRgbChannels(color).join(' ')]),
    ),
  );
}

const colorVariables = {
  light: createColorVariables(palettes.light),
  dark: createColorVariables(palettes.dark),
};

const ThemeContext = createContext(themes.light);

interface ThemeScopeProps {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** A view whose descendants resolve colour classes and `useTheme` against `scheme`. */
export function ThemeScope({ scheme, className = 'flex-1', children }: ThemeScopeProps): ReactNode {
  return (
    <ThemeContext value={themes[scheme]}>
      <View className={className} style={colorVariables[scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
