import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

/** A short list with its changes. A change resolves once the list shows it. */
export function useCollection(name, api) {
  const queryClient = useQueryClient();
  const queryKey = [name];
  const query = useQuery({ queryKey, queryFn: api.list });

  async function show(change) {
    // A read that started before the change would put the old list back.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (items) => items && change(items));
    queryClient.invalidateQueries({ queryKey });
  }

  async function save(fields) {
    const saved = await api.save(fields);
    await show((items) =>
      items.some(({ id }) => id === saved.id)
        ? items.map((item) => (item.id === saved.id ? saved : item))
        : [...items, saved],
    );
  }

  const removal = useMutation({
    mutationFn: api.remove,
    onSuccess: (reply, removed) => show((items) => items.filter(({ id }) => id !== removed)),
  });

  return { query, save, removal, show };
}
