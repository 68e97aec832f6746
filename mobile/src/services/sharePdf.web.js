/** In a browser the page goes to the print dialog, which can save it as a PDF. */
export async function sharePdf({ html }) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow.print();
}
