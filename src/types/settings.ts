import { z } from 'zod';
import { ALLERGENS } from './allergen';
import { timestampSchema } from './fields';
import { INTERFACE_LANGUAGES } from './language';
import { PROFILES } from './score';

export const settingsSchema = z.object({
  disclaimerAccepted: z.boolean(),
  profile: z.enum(PROFILES),
  expiryReminders: z.boolean(),
  warrantyReminders: z.boolean(),
  lowStockAlerts: z.boolean(),
  notificationPermission: z.enum(['unknown', 'granted', 'denied']),
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...INTERFACE_LANGUAGES]),
  allergens: z.array(z.enum(ALLERGENS)),
  avoidedTerms: z.array(z.string().min(1)),
  lastBackupAt: timestampSchema.optional(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type NotificationPermission = Settings['notificationPermission'];

export const DEFAULT_SETTINGS: Settings = {
  disclaimerAccepted: false,
  profile: 'none',
  expiryReminders: true,
  warrantyReminders: true,
  lowStockAlerts: true,
  notificationPermission: 'unknown',
  theme: 'system',
  language: 'system',
  allergens: [],
  avoidedTerms: [],
};
