import { useRequestCodeMutation } from '../../redux/features/account/accountApi';
import { toFailure } from '../../services/failure';
import type { CodeRequest } from '../../types/auth';

const inSeconds = (seconds: number): number => Date.now() + seconds * 1000;

export function useCodeRequest(): (phone: string) => Promise<CodeRequest> {
  const [requestCode] = useRequestCodeMutation();
  return async phone => {
    const { data, error } = await requestCode({ body: { phone } });
    if (data)
      {return { outcome: 'taken', resendAt: inSeconds(data.resendAfter) };}
    const { limit, retryAfter = 0 } = toFailure(error);
    if (limit !== 'codeResend') throw error;
    return { outcome: 'tooSoon', resendAt: inSeconds(retryAfter) };
  };
}
