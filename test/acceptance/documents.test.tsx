import { projectFieldsSchema } from '@harupum/domain/project';
import { screen } from '@testing-library/react-native';

import { createDocumentForm } from '@/dev/api/createDocumentForm';
import { buildProject } from '@/test/factories/project';
import { pressButton } from '@/test/pressButton';
import { startRealServer } from '@/test/RealServer';
import { renderApp } from '@/test/renderApp';
import { createApiUser, createHttpClient } from '@/test/testBackend';
import { TEST_PDF } from '@/test/testPdf';

async function createLinkedProject(server, leader) {
  const { id: projectId, ...fields } = buildProject({ type: 'team' });
  await leader.put(`/projects/${projectId}`, projectFieldsSchema.parse(fields));
  const { body: credentials } = await createHttpClient(server).post('/dev/companies');
  const company = createHttpClient(server, credentials.apiKey);
  const { body: linkCode } = await leader.post('/link-codes', { projectId });
  await company.post('/company/projects', { linkCode: linkCode.code });
  return { projectId, company };
}

test('an issued payslip shows a badge on Home, and opening it clears the badge', async () => {
  const server = await startRealServer();
  const apiUser = await createApiUser(server);
  const { projectId, company } = await createLinkedProject(server, apiUser);
  const phone = await renderApp({ backend: server });
  await screen.findByRole('button', { name: 'Clock In' });

  const ids = { id: crypto.randomUUID(), projectId, userId: apiUser.user.id };
  const form = createDocumentForm({ ...ids, type: 'payslip', period: '2026-02' }, TEST_PDF);
  await company.post('/company/documents', form);
  expect(await screen.findByLabelText('New documents, 1 new')).toBeOnTheScreen();

  await pressButton(/Payslip/);
  await screen.findByTestId('pdf-view');
  await pressButton('Back');
  await phone.runSync();

  await screen.findByRole('button', { name: 'Clock In' });
  expect(screen.queryByText('New documents')).toBeNull();
  const { body } = await company.get(`/company/projects/${projectId}/documents`);
  expect(body.items).toMatchObject([{ readAt: '2026-03-08T22:00:00.000Z' }]);
});
