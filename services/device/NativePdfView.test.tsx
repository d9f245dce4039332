import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { NativePdfView } from './NativePdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

async function renderPdfView() {
  const callbacks = { onLoad: jest.fn(), onPasswordRequired: jest.fn(), onError: jest.fn() };
  await render(<NativePdfView uri="file:///payslip.pdf" {...callbacks} />);
  return { ...callbacks, pdfProps: jest.mocked(Pdf).mock.lastCall[0] };
}

test('opens the local file without trusting all certificates', async () => {
  const { pdfProps } = await renderPdfView();

  expect(pdfProps).toMatchObject({ source: { uri: 'file:///payslip.pdf' }, trustAllCerts: false });
});

test('calls onLoad when the document has loaded', async () => {
  const { pdfProps, onLoad } = await renderPdfView();

  pdfProps.onLoadComplete(1);

  expect(onLoad).toHaveBeenCalledTimes(1);
});

test('calls only onError for a damaged document', async () => {
  const { pdfProps, onLoad, onError } = await renderPdfView();

  pdfProps.onError(new Error('Load pdf failed'));

  expect(onError).toHaveBeenCalledTimes(1);
  expect(onLoad).not.toHaveBeenCalled();
});

test('calls only onPasswordRequired for an encrypted document', async () => {
  const { pdfProps, onPasswordRequired, onError } = await renderPdfView();

  pdfProps.onError(new Error('Password required or incorrect password.'));

  expect(onPasswordRequired).toHaveBeenCalledTimes(1);
  expect(onError).not.toHaveBeenCalled();
});
