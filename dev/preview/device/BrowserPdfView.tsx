import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '@/services/device/NativePdfView';

const RENDER_SCALE = 2;

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  // This build of PDF.js includes its worker, which Metro could not serve as a separate script.
  const { getDocument } = await import('unpdf/pdfjs');
  const response = await fetch(uri);
  const loadingTask = getDocument({ data: await response.arrayBuffer() });
  try {
    const pdf = await loadingTask.promise;
    const canvases: HTMLCanvasElement[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({ scale: RENDER_SCALE });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
      await page.render({ canvas, viewport }).promise;
      canvases.push(canvas);
    }
    return canvases;
  } finally {
    await loadingTask.destroy();
  }
}

export function BrowserPdfView({ uri, style, onLoad, onError }: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    containerRef.current?.replaceChildren(...canvases);
    onLoad();
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    renderPages(uri).then(
      (canvases) => isCurrent && showPages(canvases),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <View testID="pdf-view" style={style}>
      <div ref={containerRef} tabIndex={0} style={{ flex: '1 1 0', overflowY: 'auto' }} />
    </View>
  );
}
