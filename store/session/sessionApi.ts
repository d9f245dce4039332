import type { SignInMethod } from '@harupum/domain/auth';

import { fetchSignInMethods } from '@/services/authService';
import { onlineApi } from '@/store/onlineApi';

export const { useSignInMethodsQuery } = onlineApi.injectEndpoints({
  endpoints: (builder) => ({
    signInMethods: builder.query<{ methods: SignInMethod[] }, void>({
      query: () => fetchSignInMethods,
    }),
  }),
});
