// One page of a PDF. It is plain DOM, because it runs inside pdf-pages.
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { lift, space } from '@/theme';

const A4_SHAPE = 210 / 297;
/** iOS draws nothing on a canvas of more than about 16 million pixels. */
const MOST_PIXELS = 12_000_000;

interface Props {
  pdf: PDFDocumentProxy;
  number: number;
  zoom: number;
  onFailure(): void;
}

/** `getTextContent` loops over a stream with `for await`, which many iPhones can't do. */
async function wordsOf(page: PDFPageProxy): Promise<string> {
  const reader = (
    page.streamTextContent() as ReadableStream<{ items: { str: string; hasEOL: boolean }[] }>
  ).getReader();
  let words = '';
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    for (const { str, hasEOL } of part.value.items) words += hasEOL ? `${str}\n` : str;
  }
  return words;
}

/** Holds pixels only while it is near the window, so that a long document takes little memory. */
export function PdfPage({ pdf, number, zoom, onFailure }: Props): ReactNode {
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
