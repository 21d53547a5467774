const FRAME_ID = 'printed-document';

/**
 * Opens the browser's print dialog for a document other than the page. Its frame stays until the
 * next one, because some browsers return from `print()` while the dialog is still open.
 */
export async function printDocument({ html }) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.style = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
