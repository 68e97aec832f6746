/** Answers the file dialog that the button `label` opens. `file` is `{name, mimeType, buffer}`. */
export async function chooseFile(page, label, file) {
  const [dialog] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: label, exact: true }).click(),
  ]);
  await dialog.setFiles(file);
}

/** Waits until a photo inside `locator` has been decoded, and resolves to its width. */
export const shownWidth = (locator) =>
  locator
    .locator('img')
    .first()
    .evaluate((image) => image.decode().then(() => image.naturalWidth));
