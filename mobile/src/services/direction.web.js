export async function applyDirection(direction, language) {
  Object.assign(document.documentElement, { dir: direction, lang: language });
}
