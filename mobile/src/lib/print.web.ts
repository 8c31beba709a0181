// The browser's print dialog, which can save a PDF, on a frame that holds only the document.
import type * as phone from './print';

let frame: HTMLIFrameElement | undefined;

export const forgetExportedPdf: typeof phone.forgetExportedPdf = () => frame?.remove();

export const exportPdf: typeof phone.exportPdf = async ({ name, html }) => {
  forgetExportedPdf();
  const made = (frame = Object.assign(document.createElement('iframe'), { title: name, srcdoc: html, inert: true }));
  // It may print, and may run no script. With no size, some browsers print a blank page.
  made.sandbox.add('allow-same-origin', 'allow-modals');
  made.style.cssText = 'position: fixed; top: 0; left: -1000px; width: 800px; height: 600px; border: 0';
  await new Promise((resolve) => {
    // Within the load event itself, a browser puts the printing off.
    made.addEventListener('load', () => setTimeout(resolve));
    document.body.append(made);
  });

  // Browsers name the saved file after the page.
  const { title } = document;
  document.title = name;
  made.contentWindow!.print();
  document.title = title;
};
