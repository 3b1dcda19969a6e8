import { z } from 'zod/v3';
import {
  MAX_FOCUS_LENGTH,
  MAX_MARKER_TEXT_LENGTH,
  MAX_NOTE_LENGTH,
} from '../config/limits';
import { createTextSchema } from '../utils/createTextSchema';
import { answerFieldSchema } from './answerForm';

export const walkTextSchema = z.object({
  focus: createTextSchema(MAX_FOCUS_LENGTH),
  note: createTextSchema(MAX_NOTE_LENGTH),
});
export type WalkTextValues = z.infer<typeof walkTextSchema>;

export const focusSchema = walkTextSchema.pick({ focus: true });
export const noteSchema = walkTextSchema.pick({ note: true });

export const markerFormSchema = z.object({
  text: createTextSchema(MAX_MARKER_TEXT_LENGTH),
  answer: answerFieldSchema,
});
export type MarkerFormValues = z.infer<typeof markerFormSchema>;
