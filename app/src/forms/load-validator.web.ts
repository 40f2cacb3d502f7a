import type { validateFormValues } from './validate-form';

/** Joi is about 50 KB compressed, so it loads with the first form and not before the first screen. */
export async function loadValidator(): Promise<typeof validateFormValues> {
  return (await import('./validate-form')).validateFormValues;
}
