import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import { useApi } from '@/contexts/session';

export function usePasskeys() {
  const api = useApi();
  const { passkeys } = useServices();

  const list = useQuery({
    queryKey: ['passkeys'],
    retry: false,
    async queryFn() {
      const { data, response } = await api.GET('/me/passkeys');
      if (!data) throw new Error(`GET /me/passkeys returned status ${response.status}`);
      return data.passkeys;
    },
  });
  const reloadList = () => list.refetch();

  const addition = useMutation({
    async mutationFn(): Promise<'added' | 'cancelled' | 'refused'> {
      const started = await api.POST('/me/passkeys/options');
      if (!started.data)
        throw new Error(`The options request returned status ${started.response.status}`);
      const { challengeId, options } = started.data;
      const credential = await passkeys.createCredential(options).catch(() => undefined);
      if (!credential) return credential === null ? 'cancelled' : 'refused';
      const { response } = await api.POST('/me/passkeys', {
        body: { challengeId, credential: { ...credential } },
      });
      return response.ok ? 'added' : 'refused';
    },
    onSuccess: reloadList,
  });

  const removal = useMutation({
    async mutationFn(id: string) {
      const { response } = await api.DELETE('/me/passkeys/{id}', { params: { path: { id } } });
      // Another phone may have removed it already.
      if (!response.ok && response.status !== 404) {
        throw new Error(`DELETE /me/passkeys returned status ${response.status}`);
      }
    },
    onSuccess: reloadList,
  });

  return { list, addition, removal, reloadList, isSupported: passkeys.isSupported() };
}
