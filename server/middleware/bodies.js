import { MAX_FILE_BYTES } from '#rules/media';

// The largest upload, in its multipart envelope.
const MOST_BYTES = MAX_FILE_BYTES + 64 * 1024;

/**
 * Runs a body parser. Express's and multer both read a body to its end before they refuse it, so
 * that the sender hears why. One that is longer than any route takes gets `tooLarge()` at once.
 */
export function readBody(req, res, parser, tooLarge) {
  return new Promise((resolve, reject) => {
    const length = req.headers['content-length'];
    if (length > MOST_BYTES) throw tooLarge();
    parser(req, res, (error) => (error ? reject(error) : resolve()));
    if (length) return;
    let received = 0;
    req.on('data', function count(chunk) {
      received += chunk.length;
      if (received <= MOST_BYTES) return;
      req.off('data', count);
      reject(tooLarge());
    });
  });
}
