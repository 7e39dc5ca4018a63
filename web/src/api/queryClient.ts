import {QueryClient} from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Without a connection, a request fails with a message, rather than pausing silently.
    queries: {networkMode: 'always', retry: false},
    mutations: {networkMode: 'always'},
  },
});
