import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import { PALETTES } from './src/theme/tokens';

const SPACING_STEPS = Object.keys(defaultTheme.spacing).map(Number).filter(Number.isFinite);

export default {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  // The theme provider swaps the colour variables, so no class depends on the scheme.
  darkMode: 'class',
  // Otherwise every element carries some fifty variables, which slows each restyle in a browser.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    // In pixels, so that large text on the web grows the words and not the gaps.
    spacing: Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    extend: {
      colors: {
        ...Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])),
        // Tailwind's reset paints placeholders in this grey, which is too pale.
        gray: { 400: 'var(--muted)' },
      },
      borderRadius: { control: '14px', panel: '20px', header: '24px' },
      fontFamily: { regular: ['Ubuntu-Regular', 'sans-serif'], strong: ['Ubuntu-Bold', 'sans-serif'] },
    },
  },
} satisfies Config;
