import { toastError } from '../prompts';

/** Waits for a mutation, and says why if it was refused. */
export async function succeeds(
  call: Promise<{ error?: unknown }>,
): Promise<boolean> {
  const { error } = await call;
  if (error) toastError(error);
  return !error;
}
