'use dom';
// A PDF's pages, drawn by pdf.js: in a web view on phones, and in the page itself on the web.
import type { DOMProps } from 'expo/dom';
import { getDocument, type PDFDocumentProxy, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Loaded for its effect: pdf.js then needs no worker script, which a bundled web view couldn't fetch.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { lift, space } from '@/theme';

/** `partial`: the pages show, with something left out. */
export type PdfTrouble = 'locked' | 'damaged' | 'partial';

const A4_SHAPE = 210 / 297;
/** iOS draws nothing on a canvas of more than about 16 million pixels. */
const MOST_PIXELS = 12_000_000;

interface PageProps {
  pdf: PDFDocumentProxy;
  number: number;
  zoom: number;
  onFailure(): void;
}

async function wordsOf(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent();
  return items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
}

/** Holds pixels only while it is near the window, so that a long document takes little memory. */
function Page({ pdf, number, zoom, onFailure }: PageProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const [isNear, setNear] = useState(false);
  const [shape, setShape] = useState(A4_SHAPE);
  const [words, setWords] = useState('');
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const root = frame.current!.closest('[role=document]');
    const observer = new IntersectionObserver((seen) => setNear(seen.at(-1)!.isIntersecting), {
      root,
      rootMargin: '100%',
    });
    observer.observe(frame.current!);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const holder = frame.current!;
    if (!isNear) return holder.replaceChildren();
    let isWanted = true;
    async function draw(): Promise<void> {
      const page = await pdf.getPage(number);
      const { width, height } = page.getViewport({ scale: 1 });
      setShape(width / height);
      const scale = Math.min(
        (holder.clientWidth * devicePixelRatio) / width,
        Math.sqrt(MOST_PIXELS / (width * height)),
      );
      const canvas = Object.assign(document.createElement('canvas'), { width: width * scale, height: height * scale });
      canvas.style.cssText = 'display: block; width: 100%; height: 100%';
      await page.render({ canvas, viewport: page.getViewport({ scale }) }).promise;
      if (isWanted) holder.replaceChildren(canvas);
      setWords(await wordsOf(page));
      page.cleanup();
    }
    draw().catch(() => isWanted && fail());
    return () => void (isWanted = false);
  }, [pdf, number, zoom, isNear]);

  return (
    <div
      ref={frame}
      role="img"
      aria-label={`Page ${number} of ${pdf.numPages}. ${words}`}
      style={{ aspectRatio: shape, marginBottom: space.md, background: 'white', ...lift.floating }}
    />
  );
}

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

  return (
    <div role="document" aria-label={title} tabIndex={0} style={{ position: 'absolute', inset: 0, overflow: 'auto' }}>
      <div style={{ width: `${zoom * 100}%`, boxSizing: 'border-box', padding: `${space.sm}px ${space.lg}px` }}>
        {Array.from({ length: pdf?.numPages ?? 0 }, (_, index) => (
          <Page key={index} pdf={pdf!} number={index + 1} zoom={zoom} onFailure={() => void onTrouble('partial')} />
        ))}
      </div>
    </div>
  );
}
