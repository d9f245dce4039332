import { noop } from 'es-toolkit';

import { downloadDocumentFile, getDocumentFile } from '@/store/documents/documentFiles';
import { selectUnreadDocuments } from '@/store/documents/documentSelectors';
import { markDocumentRead } from '@/store/documents/documentThunks';
import { signOut } from '@/store/session/sessionThunks';
import { selectFailedItems, selectPendingCount } from '@/store/sync/syncSelectors';
import { createTestPhone } from '@/test/createTestPhone';
import { buildDocument } from '@/test/factories/document';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { waitUntil } from '@/test/waitUntil';

const payslip = buildDocument();

async function createPhoneWithPayslip() {
  const api = await startFakeApi({ documents: [payslip] });
  return { api, phone: await createTestPhone({ backend: api }) };
}

test('markDocumentRead clears the unread state offline', async () => {
  const { phone } = await createPhoneWithPayslip();
  phone.setOnline(false);

  await phone.dispatch(markDocumentRead(payslip));

  expect(selectUnreadDocuments(phone.getState())).toEqual([]);
});

test('the read receipt of a withdrawn document leaves the queue without failing', async () => {
  const { api, phone } = await createPhoneWithPayslip();
  api.account.getTable('documents').delete(payslip.id);

  await phone.dispatch(markDocumentRead(payslip));
  await phone.runSync();

  expect(selectPendingCount(phone.getState())).toBe(0);
  expect(selectFailedItems(phone.getState())).toEqual([]);
});

test('a download that completes after sign-out leaves no file', async () => {
  const { phone } = await createPhoneWithPayslip();
  const releaseResponses = phone.network.holdResponses('GET', payslip.fileUrl);
  const download = phone.dispatch(downloadDocumentFile(payslip, noop));
  await waitUntil(() => phone.network.findRequests('GET', payslip.fileUrl)[0]?.status === 200);

  await phone.dispatch(signOut());
  releaseResponses();
  await download;

  expect(phone.deviceServices.fileStore.hasFile(getDocumentFile(payslip))).toBe(false);
});
