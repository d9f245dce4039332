import type { SignInMethod } from '@harupum/domain/auth';

import { fetchSignInMethods } from '@/services/authService';
import { onlineApi } from '@/store/onlineApi';

const sessionApi = onlineApi.injectEndpoints({
  endpoints: (builder) => ({
    getSignInMethods: builder.query<{ methods: SignInMethod[] }, void>({
      query: () => fetchSignInMethods,
    }),
  }),
});

export const { useGetSignInMethodsQuery } = sessionApi;
