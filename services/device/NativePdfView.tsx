import type { StyleProp, ViewStyle } from 'react-native';
import Pdf from 'react-native-pdf';

/** A scrolling, zoomable view of a PDF's pages. */
export interface PdfViewProps {
  /** A local URI. react-native-pdf's own download cache ignores who is signed in. */
  uri: string;
  password?: string;
  style?: StyleProp<ViewStyle>;
  /** The document has been opened and displayed. May be called more than once. */
  onLoad: () => void;
  /** The file is encrypted, and `password` is missing or incorrect. */
  onPasswordRequired: () => void;
  /** The file is missing, damaged or not a PDF. */
  onError: () => void;
}

const FIT_WIDTH_POLICY = 0;
const MAX_ZOOM_SCALE = 5;

export function NativePdfView({
  uri,
  password,
  style,
  onLoad,
  onPasswordRequired,
  onError,
}: PdfViewProps) {
  // react-native-pdf reports no error code; the message is the same on iOS and Android.
  function handleError(error: object): void {
    if (error instanceof Error && error.message.includes('Password required')) onPasswordRequired();
    else onError();
  }

  return (
    <Pdf
      source={{ uri }}
      password={password}
      style={style}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      maxScale={MAX_ZOOM_SCALE}
      onLoadComplete={onLoad}
      onError={handleError}
    />
  );
}
