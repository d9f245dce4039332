import { useEffect, useEffectEvent, type ComponentType } from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '@/services/device/NativePdfView';

import type { FakeDisk } from './FakeDisk';

/** The view loads a file that has a PDF signature. A line `%password TEXT` simulates encryption. */
export function createFakePdfView(disk: FakeDisk): ComponentType<PdfViewProps> {
  return function FakePdfView({
    uri,
    password,
    style,
    onLoad,
    onPasswordRequired,
    onError,
  }: PdfViewProps) {
    const reportResult = useEffectEvent(() => {
      const content = disk.contentsByUri.get(uri)?.toString('latin1') ?? '';
      if (!content.startsWith('%PDF-')) onError();
      else if (/^%password (.+)$/m.exec(content)?.[1] !== password) onPasswordRequired();
      else onLoad();
    });
    useEffect(() => {
      reportResult();
    }, [uri, password]);

    return <View testID="pdf-view" style={style} />;
  };
}
