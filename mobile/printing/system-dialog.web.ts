let frame: HTMLIFrameElement | undefined;

/** On the web expo-print prints the whole page, so the receipt gets a frame of its own. */
export const openPrintDialog = async (html: string): Promise<void> => {
  // Kept until the next print: some browsers return from print() with the dialog still open.
  frame?.remove();
  const current = (frame = document.createElement('iframe'));
  current.title = 'Printed receipt';
  current.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  current.srcdoc = html;
  await new Promise((resolve) => {
    current.onload = resolve;
    document.body.append(current);
  });
  current.contentWindow?.print();
};
