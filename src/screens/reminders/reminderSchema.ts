import { z } from 'zod';

import { type Reminder, REMINDER_PRIORITIES } from '@/domain/reminder';
import type { Translate } from '@/i18n';
import { createRequiredTextSchema } from '@/i18n/fieldSchemas';

/** `id` is `null` until the first save. */
export type ReminderDraft = Omit<Reminder, 'id' | 'jobId'> & { id: string | null };

export type ReminderValues = z.infer<ReturnType<typeof createReminderSchema>>;

/** A past time would never alert, so only the stored `savedAt` may stay in the past. */
export function createReminderSchema(t: Translate, savedAt: string | null) {
  return z.object({
    title: createRequiredTextSchema(t),
    at: z
      .string()
      .refine((at) => at === savedAt || new Date(at) > new Date(), t('reminders.timeHasPassed')),
    priority: z.enum(REMINDER_PRIORITIES),
    customer: z.object({ id: z.string(), name: z.string() }).nullable(),
    done: z.boolean(),
  });
}

export function toReminderValues(draft: ReminderDraft): ReminderValues {
  const { title, at, priority, customerId, customerName, done } = draft;
  const customer = customerId && customerName ? { id: customerId, name: customerName } : null;
  return { title, at, priority, customer, done };
}
