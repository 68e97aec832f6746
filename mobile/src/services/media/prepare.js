import { MAX_FILE_BYTES, MAX_PHOTO_EDGE } from '@childcare/rules/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { compressVideo } from './compressVideo';
import { checkFileSize, failAs, FileProblem } from './FileProblem';
import { formatOf, isCutShort } from './formats';
import { makeHeicReadable } from './heic';
import { bytesOf, sizeOf } from './localFiles';

// A photo shrinks before it is sent, so its original may be larger than an upload.
const MAX_ORIGINAL_BYTES = 4 * MAX_FILE_BYTES;

async function resizePhoto(uri, bytes, format) {
  const editor = ImageManipulator.manipulate(
    format === 'heic' ? await makeHeicReadable(uri, bytes) : uri,
  );
  // Only the decoded image knows its upright size.
  let image = await editor.renderAsync();
  if (Math.max(image.width, image.height) > MAX_PHOTO_EDGE) {
    const side = image.width > image.height ? 'width' : 'height';
    image = await editor.resize({ [side]: MAX_PHOTO_EDGE }).renderAsync();
  }
  // As a JPEG, whatever is transparent would turn black.
  const saveAs = format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format: saveAs, compress: 0.85 });
  return { kind: 'image', uri: saved.uri, ratio: saved.width / saved.height };
}

async function prepareStill({ uri, name }, { pdfs }) {
  const size = await sizeOf(uri);
  if (size > MAX_ORIGINAL_BYTES) checkFileSize(size);
  const bytes = await bytesOf(uri);
  const format = formatOf(bytes);
  if (format === 'pdf' && pdfs) return { kind: 'pdf', uri, name };
  if (isCutShort(bytes)) throw new FileProblem('image_damaged');
  const isPhoto = format && format !== 'pdf';
  const otherwise = pdfs ? 'notPhotoOrPdf' : 'notPhoto';
  return resizePhoto(uri, bytes, format).catch(failAs(isPhoto ? 'image_damaged' : otherwise));
}

/** Makes a chosen file fit to upload, as `{kind, uri}`, or rejects with a FileProblem. */
export async function prepareFile(chosen, { pdfs, onProgress }) {
  const file = chosen.isVideo
    ? { kind: 'video', uri: await compressVideo(chosen, onProgress).catch(failAs('videoFailed')) }
    : await prepareStill(chosen, { pdfs });
  checkFileSize(await sizeOf(file.uri));
  return file;
}
