import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '@/services/device/NativePdfView';

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  // PDF.js is large, so it loads on first use. Metro serves a lazy module only from the preview's root.
  const { renderPdfPages } = await import('./renderPdfPages');
  return renderPdfPages(uri);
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
