import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { useLanguage } from '@/hooks/useLanguage';

export function useSendCode(): UseMutationResult<unknown, Error, string> {
  const language = useLanguage();
  return useMutation({
    mutationFn: (email: string) => api.POST('/auth/code', { body: { email, language } }),
  });
}

/** The server alone decides which addresses are valid. */
export function isInvalidEmailError(error: Error): boolean {
  return error instanceof ApiError && error.parameter === 'email';
}
