import { QueryClient } from '@tanstack/react-query';

/** Queries read local data: they work offline, and stay fresh until a write invalidates them. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    mutations: { networkMode: 'always' },
  },
});
