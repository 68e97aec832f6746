import { postFile } from '../../api/media';
import { formPartOf } from './localFiles';

/** Resolves to the file's url on the server. */
export const uploadFile = async (uri, onProgress) => postFile(await formPartOf(uri), onProgress);
