import { useRequestCodeMutation } from '../../redux/features/account/accountApi';
import { toFailure } from '../../services/failure';

/** Asks for a code, and answers when another may be asked for. */
export function useCodeRequest(): (phone: string) => Promise<number> {
  const [requestCode] = useRequestCodeMutation();
  return async phone => {
    const seconds = await requestCode({ body: { phone } })
      .unwrap()
      .then(
        answer => answer.resendAfter,
        (error: unknown) => {
          const { limit, retryAfter = 0 } = toFailure(error);
          // One went out less than a minute ago, and is still good.
          if (limit === 'codeResend') return retryAfter;
          throw error;
        },
      );
    return Date.now() + seconds * 1000;
  };
}
