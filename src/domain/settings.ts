import { z } from 'zod';

import { PITCH_RANGE, RATE_RANGE } from '@/constants/limits';

import { directionSchema } from './language';

export const THEME_SETTINGS = ['default', 'dark', 'system'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

/** A missing or invalid field takes its default, so it does not reset the other fields. */
export const settingsSchema = z.object({
  theme: z.enum(THEME_SETTINGS).catch('default'),
  pitch: z.number().min(PITCH_RANGE.min).max(PITCH_RANGE.max).catch(1),
  rate: z.number().min(RATE_RANGE.min).max(RATE_RANGE.max).catch(1),
  autoSpeak: z.boolean().catch(false),
  historyEnabled: z.boolean().catch(true),
  direction: directionSchema.catch('hi-gu'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
