import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../config/limits';

/** A name typed in Edit Product. Pasted line breaks and repeated spaces become one space. */
export const productNameSchema = z
  .string()
  .overwrite((name) => name.normalize('NFC').replace(/\s+/g, ' '))
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH);
