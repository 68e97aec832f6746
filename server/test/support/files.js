import sharp from 'sharp';

import { ok } from './http.js';

/** A JPEG of one colour. */
export const samplePhoto = ({ width = 64, height = 64, background = '#d98e73' } = {}) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** A valid one-page PDF that shows `line` (ASCII, without brackets or backslashes). */
export function samplePdf(line = 'Sample certificate') {
  const drawing = `BT /F1 18 Tf 40 150 Td (${line}) Tj ET`;
  const font = '<< /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >>';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 420 300] /Contents 4 0 R /Resources ${font} >>`,
    `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
  ];
  let body = '%PDF-1.4\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, position) => {
    index += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${position + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}`;
  return Buffer.from(`${body}${index}${trailer}\n%%EOF\n`);
}

/** The reply of `POST /media`. */
export function postMedia(client, bytes, name = 'upload') {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return client.post('/media', form);
}

/** Uploads the bytes, or a small photo, and resolves to the file's url. */
export const upload = async (client, bytes, name) =>
  (await ok(postMedia(client, bytes ?? (await samplePhoto()), name))).url;
