import type { Printable } from './PrintTypes';

let sheet: HTMLIFrameElement | undefined;

/** In a browser, expo-print prints the app's own screen. The frame stays until the next, as Safari prints it later. */
export async function print({ html }: Printable): Promise<void> {
  sheet?.remove();
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append((sheet = frame));
  });
  frame.contentWindow!.print();
}

/** A browser makes the PDF in its print dialog. */
export const sharePdf: ((printable: Printable) => Promise<void>) | null = null;
