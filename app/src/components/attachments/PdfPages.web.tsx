import { formatPercent, t } from '@fmm/core';
import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { space, usePalette } from '../../theme';
import { IconButton } from '../ui/Button';
import { Loading } from '../ui/Loading';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import type { PdfPagesProps } from './PdfPages';

const LIBRARY = '/vendor/pdf.min.mjs';
/** How many times a page is as wide as the viewer. */
const ZOOMS = [1, 1.5, 2, 3, 4];
// Safari draws nothing on a much larger canvas.
const MOST_PIXELS = 12_000_000;

async function openPdf(bytes: Uint8Array): Promise<PdfJs.PDFDocumentProxy> {
  // Metro can't bundle pdf.js, so the browser loads our copy of it as a module.
  const pdfJs = (await import(/* @metro-ignore */ LIBRARY)) as typeof PdfJs;
  pdfJs.GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.min.mjs';
  // The worker takes over the buffer that it is given.
  return pdfJs.getDocument({ data: bytes.slice(), isEvalSupported: false }).promise;
}

/** Draws a page as sharply as it is shown, and only then puts it in place of the last drawing. */
async function draw(page: PdfJs.PDFPageProxy, canvas: HTMLCanvasElement, wanted: () => boolean): Promise<void> {
  const { width, height } = page.getViewport({ scale: 1 });
  const sharp = (canvas.clientWidth * Math.max(devicePixelRatio, 2)) / width;
  const viewport = page.getViewport({ scale: Math.min(sharp, Math.sqrt(MOST_PIXELS / (width * height))) });
  const size = { width: viewport.width, height: viewport.height };
  const drawing = Object.assign(document.createElement('canvas'), size);
  await page.render({ canvasContext: drawing.getContext('2d') as CanvasRenderingContext2D, viewport }).promise;
  if (!wanted()) return;
  canvas.style.aspectRatio = `${width} / ${height}`;
  Object.assign(canvas, size).getContext('2d')?.drawImage(drawing, 0, 0);
}

interface PageProps {
  pdf: PdfJs.PDFDocumentProxy;
  number: number;
  zoom: number;
  onError: () => void;
}

/** Holds a drawing only while it is in view, so that a long manual opens at once and stays light. */
function Page({ pdf, number, zoom, onError }: PageProps) {
  const ref = useRef<HTMLCanvasElement>(null);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    const canvas = ref.current as HTMLCanvasElement;
    let inView = false;
    const watcher = new IntersectionObserver((entries) => {
      inView = entries.at(-1)?.isIntersecting === true;
      if (!inView) return void Object.assign(canvas, { width: 1, height: 1 });
      pdf
        .getPage(number)
        .then((page) => draw(page, canvas, () => inView))
        .catch(() => inView && fail());
    });
    watcher.observe(canvas);
    return () => {
      inView = false;
      watcher.disconnect();
    };
  }, [pdf, number, zoom]);
  const place = { display: 'block', width: `${zoom * 100}%`, aspectRatio: '21 / 30', marginBottom: space.sm };
  return (
    <canvas
      ref={ref}
      role="img"
      aria-label={t('Page {number}', { number })}
      style={{ ...place, background: usePalette().paper }}
    />
  );
}

/** The zoom, and a scroller that keeps the top left corner of what is being read in place as the zoom changes. */
function useZoom() {
  const [zoom, setZoom] = useState(1);
  const scroller = useRef<HTMLDivElement>(null);
  const corner = useRef({ left: 0, top: 0 });
  useLayoutEffect(() => void scroller.current?.scrollTo(corner.current.left * zoom, corner.current.top * zoom), [zoom]);
  const step = (by: -1 | 1) => {
    const { scrollLeft = 0, scrollTop = 0 } = scroller.current ?? {};
    corner.current = { left: scrollLeft / zoom, top: scrollTop / zoom };
    setZoom(ZOOMS[ZOOMS.indexOf(zoom) + by] ?? zoom);
  };
  return { zoom, step, scroller };
}

const SCROLLER = { flex: 1, minHeight: 0, overflowX: 'auto', overflowY: 'scroll', padding: space.sm } as const;

export default function PdfPages({ name, bytes, onError }: PdfPagesProps) {
  const [pdf, setPdf] = useState<PdfJs.PDFDocumentProxy>();
  const { zoom, step, scroller } = useZoom();
  const fail = useEffectEvent(onError);
  useEffect(() => {
    const opening = openPdf(bytes);
    opening.then(setPdf, () => fail());
    return () => void opening.then((opened) => opened.destroy()).catch(() => undefined);
  }, [bytes]);
  if (!pdf) return <Loading message={t('Opening the file')} />;
  return (
    <>
      <Row gap="xs" style={{ justifyContent: 'center' }}>
        <IconButton label={t('Zoom out')} icon="remove" repeats onPress={() => step(-1)} />
        <Text variant="label" aria-live="polite">
          {formatPercent(zoom * 100)}
        </Text>
        <IconButton label={t('Zoom in')} icon="add" repeats onPress={() => step(1)} />
      </Row>
      <div ref={scroller} role="document" aria-label={name} tabIndex={0} style={SCROLLER}>
        {Array.from({ length: pdf.numPages }, (_, at) => (
          <Page key={at} pdf={pdf} number={at + 1} zoom={zoom} onError={onError} />
        ))}
      </div>
    </>
  );
}
