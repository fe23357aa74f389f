import { useMutation, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/useRuntime.js';

/** Runs `read(userDatabase)` as a query. `key` starts with the name of what it reads. */
export function useUserQuery(key, read, options) {
  const { userDatabase } = useRuntime();
  return useQuery({
    queryKey: ['user', ...key],
    queryFn: () => read(userDatabase),
    // A write refetches every query under its key; those that it left unchanged render nothing.
    structuralSharing: true,
    ...options,
  });
}

/** Runs `write(userDatabase, variables)`, and settles once the queries under `key` are fresh. */
export function useUserMutation(key, write, options) {
  const { userDatabase, queryClient } = useRuntime();
  return useMutation({
    async mutationFn(variables) {
      const result = await write(userDatabase, variables);
      await queryClient.invalidateQueries({ queryKey: ['user', ...key] });
      return result;
    },
    ...options,
  });
}
