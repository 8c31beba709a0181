'use dom';
// A PDF's pages, drawn by pdf.js: in a web view on phones, and in the page itself on the web.
import type { DOMProps } from 'expo/dom';
import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Loaded for its effect: pdf.js then needs no worker script, which a bundled web view couldn't fetch.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { space } from '@/theme';
import { PdfPage } from './pdf-page';

/** `partial`: the pages show, with something left out. */
export type PdfTrouble = 'locked' | 'damaged' | 'partial';

interface Props {
  title: string;
  zoom: number;
  /** Gives the file in base64. As a plain prop it would cross to the web view at every redraw. */
  load(): Promise<string>;
  onTrouble(trouble: PdfTrouble): Promise<void>;
  dom?: DOMProps;
}

export default function PdfPages({ title, zoom, load, onTrouble }: Props): ReactNode {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const read = useEffectEvent(load);
  const report = useEffectEvent(onTrouble);

  useEffect(() => {
    let isWanted = true;
    const opening = read().then((base64) => {
      const data = atob(base64);
      // pdf.js leaves out JPEG 2000 pictures, in silence, unless it can fetch a decoder.
      if (data.includes('/JPXDecode')) void report('partial');
      return getDocument({ data, isEvalSupported: false, useWasm: false, verbosity: 0 });
    });
    opening
      .then(({ promise }) => promise)
      .then(setPdf, ({ name }: Error) => {
        if (isWanted) void report(name === 'PasswordException' ? 'locked' : 'damaged');
      });
    return () => {
      isWanted = false;
      opening.then((task) => task.destroy()).catch(() => undefined);
    };
  }, []);

  // A zoom keeps the middle of the window where it is in the document.
  const scroller = useRef<HTMLDivElement>(null);
  const middle = useRef({ x: 0.5, y: 0 });
  function noteMiddle(): void {
    const { scrollLeft, scrollTop, clientWidth, clientHeight, scrollWidth, scrollHeight } = scroller.current!;
    middle.current = {
      x: (scrollLeft + clientWidth / 2) / scrollWidth,
      y: scrollTop && (scrollTop + clientHeight / 2) / scrollHeight,
    };
  }
  useLayoutEffect(() => {
    const { clientWidth, clientHeight, scrollWidth, scrollHeight } = scroller.current!;
    const { x, y } = middle.current;
    scroller.current!.scrollTo(x * scrollWidth - clientWidth / 2, y * scrollHeight - clientHeight / 2);
  }, [zoom]);

  return (
    <div
      ref={scroller}
      onScroll={noteMiddle}
      role="document"
      aria-label={title}
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
    >
      <div style={{ width: `${zoom * 100}%`, boxSizing: 'border-box', padding: `${space.sm}px ${space.lg}px` }}>
        {Array.from({ length: pdf?.numPages ?? 0 }, (_, index) => (
          <PdfPage key={index} pdf={pdf!} number={index + 1} zoom={zoom} onFailure={() => void onTrouble('partial')} />
        ))}
      </div>
    </div>
  );
}
