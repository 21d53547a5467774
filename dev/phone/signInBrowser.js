const returnUrl = `${location.origin}/signed-in.html`;

/** A frame over the preview stands in for the system browser. */
function open(url) {
  const dialog = document.createElement('dialog');
  dialog.innerHTML = `<form method="dialog"><button>Close</button></form>
    <iframe title="Sign-in page" style="border: 0; width: 75vw; height: 70vh"></iframe>`;
  const frame = dialog.querySelector('iframe');
  frame.src = url;
  document.body.append(dialog);
  dialog.showModal();

  // Another origin's page has no `contentDocument`.
  frame.addEventListener('load', () => {
    const address = frame.contentDocument?.URL;
    if (address?.startsWith(returnUrl)) dialog.close(address);
  });
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue || null);
    });
  });
}

export const signInBrowser = { returnUrl, open };
