import { QueryClient } from '@tanstack/react-query';

// Offline means that requests fail, whatever the device believes, so always try. A failure shows
// Retry at once, and everything on screen is fetched again on reconnecting.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
