import { validateFormValues } from './validate-form';

export async function loadValidator(): Promise<typeof validateFormValues> {
  return validateFormValues;
}
