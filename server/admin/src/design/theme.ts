import { colorsTuple, createTheme, type CSSVariablesResolver } from '@mantine/core';
import { COLORS, getColor, type ColorName } from './colors.ts';
import classes from './theme.module.css';

/** The colour that replaces each `--mantine-color-<name>` variable. */
const MANTINE_COLORS: Record<string, ColorName> = {
  body: 'surface',
  text: 'text',
  dimmed: 'neutral-text',
  placeholder: 'neutral-text',
  anchor: 'brand-text',
  error: 'danger-text',
  default: 'neutral-surface',
  'default-hover': 'border',
  'default-color': 'text',
  'default-border': 'border',
  'brand-light': 'brand-surface',
  'brand-light-hover': 'brand-surface',
  'brand-light-color': 'brand-text',
};

function buildColorVariables(scheme: 'light' | 'dark') {
  return Object.fromEntries([
    ...Object.entries(COLORS).map(([name, values]) => [`--color-${name}`, values[scheme]] as const),
    ...Object.entries(MANTINE_COLORS).map(([name, color]) => [`--mantine-color-${name}`, getColor(color)] as const),
  ]);
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: buildColorVariables('light'),
  dark: buildColorVariables('dark'),
});

export const theme = createTheme({
  colors: { brand: colorsTuple(COLORS.brand.light) },
  primaryColor: 'brand',
  fontFamily: "'Manrope Variable', system-ui, sans-serif",
  fontSizes: { xs: '0.75rem', sm: '0.8125rem', md: '0.9375rem', lg: '1.125rem', xl: '1.375rem' },
  fontWeights: { regular: '500', medium: '700', bold: '800' },
  headings: {
    fontWeight: '800',
    sizes: {
      h1: { fontSize: '1.75rem', lineHeight: '1.2' },
      h2: { fontSize: '1.125rem', lineHeight: '1.35' },
      h3: { fontSize: '0.9375rem', lineHeight: '1.4' },
    },
  },
  radius: { sm: '0.75rem', md: '0.875rem', lg: '1rem', xl: '1.375rem' },
  defaultRadius: 'md',
  spacing: { xs: '0.5rem', sm: '0.875rem', md: '1.125rem', lg: '1.5rem', xl: '2rem' },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Anchor: { defaultProps: { fw: 700 } },
    AppShell: { classNames: { root: classes.shell, main: classes.main } },
    Button: { defaultProps: { size: 'md' }, classNames: { root: classes.button } },
    Combobox: {
      defaultProps: { shadow: 'md', offset: 4 },
      classNames: { dropdown: classes.surface, option: classes.option },
    },
    Input: { classNames: { input: classes.input } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
      classNames: { label: classes.inputLabel },
    },
    Menu: { classNames: { dropdown: classes.surface, item: classes.option, divider: classes.surface } },
    Modal: {
      defaultProps: { centered: true, radius: 'xl', padding: 'lg', closeButtonProps: { 'aria-label': 'Close' } },
      classNames: { title: classes.modalTitle },
    },
    NavLink: { classNames: { root: classes.navLink, label: classes.navLinkLabel } },
    Notification: { classNames: { root: classes.surface } },
    Paper: { defaultProps: { radius: 'lg' }, classNames: { root: classes.surface } },
    Skeleton: { classNames: { root: classes.skeleton } },
    Textarea: { defaultProps: { size: 'md' } },
    TextInput: { defaultProps: { size: 'md' } },
    Title: { defaultProps: { lts: '-0.02em' } },
  },
});
