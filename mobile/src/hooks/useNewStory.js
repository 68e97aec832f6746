import { report } from '@childcare/rules/inputs/fields';
import { storyInput } from '@childcare/rules/inputs/stories';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import * as z from 'zod';

import { listAudience, postStory } from '../api/stories';
import { useInputForm } from './useInputForm';
import { useUpload } from './useUpload';

const draftInput = storyInput
  .pick({ caption: true })
  .extend({ file: z.any(), toAll: z.boolean(), bookingIds: z.array(z.string()) })
  .superRefine(({ file, toAll, bookingIds }, context) => {
    if (!file) report(context, ['file'], 'story_file');
    if (!toAll && bookingIds.length === 0) report(context, ['bookingIds'], 'too_few', { limit: 1 });
  });

/** The draft stays in `form` whatever fails, and a second try does not repeat a finished upload. */
export function useNewStory() {
  const queryClient = useQueryClient();
  const form = useInputForm(draftInput, { file: null, caption: '', toAll: true, bookingIds: [] });
  const upload = useUpload();
  const audience = useQuery({
    queryKey: ['stories', 'audience'],
    queryFn: listAudience,
    staleTime: 0,
  });
  const refresh = () => queryClient.invalidateQueries({ queryKey: ['stories'] });

  async function publish({ file, caption, toAll, bookingIds }) {
    // A booking that was ticked and then cancelled is no longer on the screen to untick.
    const chosen = bookingIds.filter((id) => audience.data.some((booking) => booking.id === id));
    const mediaUrl = await upload.send(file);
    await postStory({ mediaUrl, caption, audienceBookingIds: toAll ? undefined : chosen })
      .catch((error) => {
        if (error.code === 'file_unknown') upload.forget();
        throw error;
      })
      .finally(() => void refresh());
  }

  return { form, audience, publish, progress: upload.progress };
}
