import type { ClockThemeId } from '@/models/settings';

interface ClockTheme {
  gradient: readonly [string, string];
  text: string;
}

export const CLOCK_THEMES: Record<ClockThemeId, ClockTheme> = {
  ocean: { gradient: ['#00598F', '#001955'], text: '#FFFFFF' },
  sunset: { gradient: ['#912F10', '#921F54'], text: '#FFF3E0' },
  forest: { gradient: ['#0B5D3B', '#06302B'], text: '#EFFFF4' },
  aurora: { gradient: ['#4A2394', '#00565E'], text: '#F4F0FF' },
  daylight: { gradient: ['#FFF8E1', '#D6E9FF'], text: '#101C28' },
  highContrast: { gradient: ['#000000', '#000000'], text: '#FFE600' },
  night: { gradient: ['#000000', '#000000'], text: '#FF6150' },
};
