import { http } from './http';
import { postOnce } from './postOnce';

export const listStories = (segment, cursor) =>
  http.get('/stories', { params: { segment, cursor } });

export const readStory = (id) => http.get(`/stories/${encodeURIComponent(id)}`);

export const listAudience = async () => (await http.get('/stories/audience')).items;

export const postStory = (story) => postOnce('/stories', story);
