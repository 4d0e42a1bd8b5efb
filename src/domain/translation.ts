import { z } from 'zod';

import { languageSchema } from './language';

const MAX_DATE_MS = 8.64e15;
const timestampSchema = z.number().min(0).max(MAX_DATE_MS);

export const translationSchema = z.object({
  id: z.string().min(1),
  sourceLang: languageSchema,
  targetLang: languageSchema,
  sourceText: z.string(),
  outputText: z.string(),
  inputMode: z.enum(['text', 'voice', 'paste']),
  isFavorite: z.boolean(),
  /** Set on a favorite that was deleted from History; Favorites still lists it. */
  isHiddenFromHistory: z.boolean(),
  createdAt: timestampSchema,
  favoritedAt: timestampSchema.nullable(),
});

/** A stored record, which History and Favorites list. */
export type Translation = z.infer<typeof translationSchema>;

export type InputMode = Translation['inputMode'];

/** A finished translation, whether or not it is stored. */
export type TranslationResult = Pick<
  Translation,
  'sourceLang' | 'targetLang' | 'sourceText' | 'outputText' | 'inputMode'
>;
