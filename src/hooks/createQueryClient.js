import { QueryClient } from '@tanstack/react-query';

export function createQueryClient() {
  // Reads are local and cheap, so a result is kept only while it is on screen,
  // and only a write makes it stale.
  const options = { networkMode: 'always', retry: false, gcTime: 0 };
  return new QueryClient({
    defaultOptions: {
      queries: { ...options, staleTime: Infinity },
      mutations: options,
    },
  });
}
