import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { space, usePalette } from '../../theme';
import { Loading } from '../ui/Loading';
import type { PdfPagesProps } from './PdfPages';

const LIBRARY = '/vendor/pdf.min.mjs';
const PAGE_PIXELS = 1400;

async function openPdf(bytes: Uint8Array): Promise<PdfJs.PDFDocumentProxy> {
  // Metro can't bundle pdf.js, so the browser loads our copy of it as a module.
  const pdfJs = (await import(/* @metro-ignore */ LIBRARY)) as typeof PdfJs;
  pdfJs.GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.min.mjs';
  // The worker takes over the buffer that it is given.
  return pdfJs.getDocument({ data: bytes.slice(), isEvalSupported: false }).promise;
}

async function draw(pdf: PdfJs.PDFDocumentProxy, number: number, canvas: HTMLCanvasElement): Promise<void> {
  const page = await pdf.getPage(number);
  const natural = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: PAGE_PIXELS / Math.max(natural.width, natural.height / 2) });
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  await page.render({ canvasContext: canvas.getContext('2d') as CanvasRenderingContext2D, viewport }).promise;
}

/** Drawn when it is first scrolled into view, so that a long manual opens at once. */
function Page({ pdf, number, onError }: { pdf: PdfJs.PDFDocumentProxy; number: number; onError: () => void }) {
  const ref = useRef<HTMLCanvasElement>(null);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    const canvas = ref.current as HTMLCanvasElement;
    const watcher = new IntersectionObserver((entries) => {
      if (!entries.some((entry) => entry.isIntersecting)) return;
      watcher.disconnect();
      draw(pdf, number, canvas).catch(() => fail());
    });
    watcher.observe(canvas);
    return () => watcher.disconnect();
  }, [pdf, number]);
  const style = { display: 'block', width: '100%', marginBottom: space.sm, background: usePalette().paper };
  return <canvas ref={ref} role="img" aria-label={`Page ${number}`} width={21} height={30} style={style} />;
}

export default function PdfPages({ name, bytes, onError }: PdfPagesProps) {
  const [pdf, setPdf] = useState<PdfJs.PDFDocumentProxy>();
  const fail = useEffectEvent(onError);
  useEffect(() => {
    const opening = openPdf(bytes);
    opening.then(setPdf, () => fail());
    return () => void opening.then((opened) => opened.destroy()).catch(() => undefined);
  }, [bytes]);
  if (!pdf) return <Loading message="Opening the file" />;
  return (
    <div role="document" aria-label={name} tabIndex={0} style={{ flex: 1, overflowY: 'auto', padding: space.sm }}>
      {Array.from({ length: pdf.numPages }, (_, at) => (
        <Page key={at} pdf={pdf} number={at + 1} onError={onError} />
      ))}
    </div>
  );
}
