import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useApi } from '../api/useApi';
import { useServices } from '../services/useServices';
import { startSession } from './sessionStore';

export const CODE_LENGTH = 6;

export const emailFormSchema = z.object({
  email: z
    .string()
    .overwrite((email) => email.replace(/\p{Cf}/gu, ''))
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter a valid e-mail address'),
});

export function useRequestCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => api.POST('/auth/code', { body: { email } }),
  });
}

/** A correct code starts the session, which replaces the sign-in screens. */
export function useVerifyCode() {
  const api = useApi();
  const { tokenStorage } = useServices();
  return useMutation({
    async mutationFn(body: Schemas['VerifyCodeRequest']) {
      await startSession(tokenStorage, await getData(api.POST('/auth/verify', { body })));
    },
  });
}
