import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PdfViewProps } from '@/services/device/NativePdfView';

async function renderPages(uri: string, password?: string): Promise<HTMLCanvasElement[]> {
  // PDF.js is large, so it loads on first use. Metro serves a lazy module only from the preview's root.
  const { renderPdfPages } = await import('./renderPdfPages');
  return renderPdfPages(uri, password);
}

export function BrowserPdfView({
  uri,
  password,
  style,
  onLoad,
  onPasswordRequired,
  onError,
}: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [hasPages, setHasPages] = useState(false);
  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    containerRef.current?.replaceChildren(...canvases);
    setHasPages(true);
    onLoad();
  });
  const reportError = useEffectEvent(({ name }: Error) =>
    name === 'PasswordException' ? onPasswordRequired() : onError(),
  );

  useEffect(() => {
    let isCurrent = true;
    renderPages(uri, password).then(
      (canvases) => isCurrent && showPages(canvases),
      (error: Error) => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri, password]);

  return (
    <View testID="pdf-view" style={style}>
      <div ref={containerRef} tabIndex={0} style={{ flex: '1 1 0', overflowY: 'auto' }} />
      {!hasPages && <ActivityIndicator aria-hidden size="large" style={StyleSheet.absoluteFill} />}
    </View>
  );
}
