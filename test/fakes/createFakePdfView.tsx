import { useEffect, useEffectEvent, type ComponentType } from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '@/services/device/NativePdfView';

import type { FakeDisk } from './FakeDisk';

/** The view calls `onLoad` when the file has a PDF signature, and `onError` otherwise. */
export function createFakePdfView(disk: FakeDisk): ComponentType<PdfViewProps> {
  return function FakePdfView({ uri, style, onLoad, onError }: PdfViewProps) {
    const isPdf = disk.contentsByUri.get(uri)?.toString('latin1', 0, 5) === '%PDF-';
    const reportResult = useEffectEvent(isPdf ? onLoad : onError);
    useEffect(() => {
      reportResult();
    }, [uri]);

    return <View testID="pdf-view" style={style} />;
  };
}
