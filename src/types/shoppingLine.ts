import { z } from 'zod';
import { MAX_QUANTITY } from '../config/limits';
import { idSchema, timestampSchema } from './fields';

/** A shopping list line that the user typed. Lines for low, finished and expired items are derived, not stored. */
export const shoppingLineSchema = z.object({
  id: idSchema,
  text: z.string().min(1),
  /** How many to buy, when the user has chosen a number. */
  count: z.int().min(1).max(MAX_QUANTITY).optional(),
  createdAt: timestampSchema,
});
export type ShoppingLine = z.infer<typeof shoppingLineSchema>;
