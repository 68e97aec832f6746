/** iOS and Android decode HEIC themselves. */
export const makeHeicReadable = async (uri) => uri;
