export type Tone = 'primary' | 'neutral' | 'info' | 'warning' | 'success' | 'error' | 'violet';

export interface Colors {
  primary: string;
  primaryText: string;
  primaryTint: string;
  header: string;
  headerGradientEnd: string;
  onPrimary: string;
  onPrimaryMuted: string;
  onPrimaryTint: string;
  accent: string;
  onAccent: string;
  background: string;
  surface: string;
  surfaceVariant: string;
  /** A selected part that lies on `surfaceVariant`. */
  surfaceRaised: string;
  switchTrack: string;
  border: string;
  dangerBorder: string;
  backdrop: string;
  text: string;
  textSecondary: string;
  textMuted: string;
  tones: Record<Tone, { text: string; background: string }>;
  /** Marks a member in lists and in the calendar, by the member's position in the office. */
  members: readonly [string, ...string[]];
}

const SHARED_COLORS = {
  header: '#0B4D64',
  headerGradientEnd: '#002873',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#CFE3EA',
  onPrimaryTint: 'rgba(255, 255, 255, 0.15)',
  accent: '#F59E0B',
  onAccent: '#0F172A',
  dangerBorder: '#DC5454',
  backdrop: 'rgba(15, 23, 42, 0.6)',
};

export const LIGHT_COLORS: Colors = {
  ...SHARED_COLORS,
  primary: '#0B4D64',
  primaryText: '#0B4D64',
  primaryTint: '#E6F1F5',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F5F9',
  surfaceRaised: '#FFFFFF',
  switchTrack: '#8493A8',
  border: '#E2E8F0',
  text: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#64748B',
  tones: {
    primary: { text: '#0B4D64', background: '#E6F1F5' },
    neutral: { text: '#475569', background: '#F1F5F9' },
    info: { text: '#1D4ED8', background: '#DBEAFE' },
    warning: { text: '#92400E', background: '#FEF3C7' },
    success: { text: '#047857', background: '#D1FAE5' },
    error: { text: '#B91C1C', background: '#FEE2E2' },
    violet: { text: '#6D28D9', background: '#EDE9FE' },
  },
  members: ['#2563EB', '#DB2777', '#059669', '#D97706', '#7C3AED', '#0891B2', '#DC2626', '#4D7C0F'],
};

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  primary: '#0E6B8C',
  primaryText: '#5CC3E6',
  primaryTint: '#17384A',
  background: '#0F0F1A',
  surface: '#1E1E2E',
  surfaceVariant: '#2A2A3C',
  surfaceRaised: '#414157',
  switchTrack: '#6B7590',
  border: '#3A3A4C',
  text: '#E2E8F0',
  textSecondary: '#CBD5E1',
  textMuted: '#94A3B8',
  tones: {
    primary: { text: '#5CC3E6', background: '#17384A' },
    neutral: { text: '#CBD5E1', background: '#2A2A3C' },
    info: { text: '#93C5FD', background: '#1E3A5F' },
    warning: { text: '#FCD34D', background: '#78350F' },
    success: { text: '#6EE7B7', background: '#064E3B' },
    error: { text: '#FECACA', background: '#7F1D1D' },
    violet: { text: '#C4B5FD', background: '#3B1F7E' },
  },
  members: ['#60A5FA', '#F472B6', '#34D399', '#FBBF24', '#A78BFA', '#22D3EE', '#F87171', '#A3E635'],
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 } as const;
export const FONT_SIZE = { xs: 12, sm: 14, md: 16, lg: 18, xl: 22, xxl: 28, hero: 34 } as const;
export const LINE_HEIGHT_RATIO = 1.6;
export const RADIUS = { xs: 6, sm: 10, md: 14, lg: 20, xl: 28, full: 999 } as const;

export const SHADOW = {
  low: '0 1px 3px rgba(15, 23, 42, 0.10)',
  medium: '0 3px 8px rgba(15, 23, 42, 0.14)',
  high: '0 6px 18px rgba(15, 23, 42, 0.22)',
} as const;

export const TOUCH_TARGET_SIZE = 48;
export const ADD_BUTTON_SIZE = 56;
export const TAB_BAR = { height: 72, radius: 34, inset: 14 } as const;
