export const MAX_FILE_MEGABYTES = 15;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 2 ** 20;

/** The longer side of a stored photo, in pixels. */
export const MAX_PHOTO_EDGE = 2048;

export const MAX_VIDEO_EDGE = 1280;
export const MAX_VIDEO_SECONDS = 30;

/** To the nearest second, as a gallery shows it: a camera that stops at 0:30 runs a little over. */
export const isVideoTooLong = (seconds) => Math.round(seconds) > MAX_VIDEO_SECONDS;
