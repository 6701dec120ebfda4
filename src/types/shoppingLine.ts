import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

/** A shopping list line that the user typed. Lines for low, finished and expired items are derived, not stored. */
export const shoppingLineSchema = z.object({
  id: idSchema,
  text: z.string().min(1),
  createdAt: timestampSchema,
});
export type ShoppingLine = z.infer<typeof shoppingLineSchema>;
