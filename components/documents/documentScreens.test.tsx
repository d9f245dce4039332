import { screen, waitFor } from '@testing-library/react-native';

import { getDocumentFile } from '@/store/documents/documentFiles';
import { selectUnreadDocuments } from '@/store/documents/documentSelectors';
import { createTestPhone } from '@/test/createTestPhone';
import { buildDocument } from '@/test/factories/document';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { enterText } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';
import { TEST_PDF } from '@/test/testPdf';

const teamProject = buildProject({ type: 'team' });
const linkedProject = {
  ...teamProject,
  companyId: crypto.randomUUID(),
  companyName: '한빛건설',
  companyVerified: true,
  linkedAt: '2026-02-01T00:00:00.000Z',
};
const payslip = buildDocument({ projectId: linkedProject.id });
const contract = buildDocument({ projectId: linkedProject.id, type: 'contract' });

async function openTab(tab, project, documents = []) {
  const api = await startFakeApi({ projects: [project], documents });
  return renderApp({ backend: api, path: `/project/${project.id}?tab=${tab}` });
}

async function createLinkedPhone(documents) {
  const api = await startFakeApi({ projects: [linkedProject], documents });
  return { api, phone: await createTestPhone({ backend: api }) };
}

function openViewer(phone, { id }) {
  return renderApp({ phone, path: `/document/${id}` });
}

describe('Documents tab', () => {
  test('lists the type, the period and the unread mark', async () => {
    await openTab('documents', linkedProject, [payslip]);

    expect(
      await screen.findByRole('button', { name: /Payslip.*February 2026.*Unread/ }),
    ).toBeOnTheScreen();
  });

  test('is absent after the company loses verification', async () => {
    await openTab('team', { ...linkedProject, companyVerified: false });

    await screen.findByText(/한빛건설 isn't verified/);
    expect(screen.queryByRole('tab', { name: /Documents/ })).toBeNull();
  });
});

describe('document viewer', () => {
  test('displays progress and leaves the document unread during the download', async () => {
    const { phone } = await createLinkedPhone([payslip]);
    phone.network.holdResponses('GET', '/documents/:id/file');

    await openViewer(phone, payslip);

    await screen.findByRole('progressbar', { name: 'Downloading the document' });
    expect(selectUnreadDocuments(phone.getState())).toEqual([payslip]);
  });

  test('opens offline a document that was opened once', async () => {
    const { phone } = await createLinkedPhone([payslip]);
    await openViewer(phone, payslip);
    await screen.findByTestId('pdf-view');
    phone.setOnline(false);

    await phone.restart();
    await openViewer(phone, payslip);

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('retries a failed download', async () => {
    const { phone } = await createLinkedPhone([payslip]);
    const removeFault = phone.network.dropResponses('GET', '/documents/:id/file');
    await openViewer(phone, payslip);
    await screen.findByText(/needs a connection/);
    removeFault();

    await pressButton('Try again');

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('deletes a stored file that cannot be rendered', async () => {
    const { phone } = await createLinkedPhone([payslip]);
    phone.network.respondWith('GET', '/documents/:id/file', 200, 'Sign in to this Wi-Fi');

    await openViewer(phone, payslip);

    await screen.findByText("This file isn't a readable PDF.");
    expect(phone.deviceServices.fileStore.hasFile(getDocumentFile(payslip))).toBe(false);
  });

  test('opens an encrypted document once the password is correct', async () => {
    const { phone } = await createLinkedPhone([payslip]);
    const encryptedPdf = Buffer.from(`${TEST_PDF}%password 800101`);
    phone.network.respondWith('GET', '/documents/:id/file', 200, encryptedPdf);
    await openViewer(phone, payslip);
    await enterText('Password', '123456');
    await pressButton('Open document');
    await screen.findByText(/That password isn't right/);

    await enterText('Password', '800101');
    await pressButton('Open document');

    expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
  });

  test('opens a document that the phone has not pulled yet', async () => {
    const { api, phone } = await createLinkedPhone([]);
    api.account.seed({ documents: [payslip] });

    await openViewer(phone, payslip);

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('removes a withdrawn document from the screen and the phone', async () => {
    const { api, phone } = await createLinkedPhone([payslip]);
    await openViewer(phone, payslip);
    await screen.findByTestId('pdf-view');

    api.account.getTable('documents').delete(payslip.id);
    await phone.runSync();

    await screen.findByText("This document isn't available");
    expect(phone.deviceServices.fileStore.hasFile(getDocumentFile(payslip))).toBe(false);
  });

  test('shares the PDF under a descriptive name', async () => {
    const { phone } = await createLinkedPhone([payslip]);
    await openViewer(phone, payslip);

    await pressButton('Share');

    expect(phone.deviceServices.sharing.files).toEqual([
      {
        fileName: 'Payslip 2026-02 한빛아파트.pdf',
        mimeType: 'application/pdf',
        content: TEST_PDF,
      },
    ]);
  });

  test('displays when a contract was acknowledged', async () => {
    const { phone } = await createLinkedPhone([contract]);
    await openViewer(phone, contract);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeEnabled());

    await pressButton('Acknowledge');
    await pressButton("Yes, I've read it");

    expect(await screen.findByText('Mon, Mar 9, 2026 at 07:00')).toBeOnTheScreen();
  });
});

describe('linking a company', () => {
  test('the leader shares a code after reading what the company will see', async () => {
    const phone = await openTab('team', teamProject);
    await pressButton(/Link a company/);
    await screen.findByText('The company will see');

    await pressButton('Create link code');
    await pressButton('Share code');

    expect(phone.deviceServices.sharing.messages).toEqual([
      'Harupum link code for 한빛아파트: KLMN-6789\nWorks once, until Mon, Mar 16, 07:00.',
    ]);
  });

  test('is not offered to a member', async () => {
    await openTab('team', { ...teamProject, role: 'member' });

    await screen.findByRole('tab', { name: 'Team', selected: true });
    expect(screen.queryByText('Link a company')).toBeNull();
  });
});
