import type { Api } from '../platform/http/handle';

export async function registerGoals(_api: Api): Promise<void> {}
