import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectProjects } from '@/store/projects/projectSelectors';
import { createTestPhone } from '@/test/createTestPhone';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { enterText, pickDateTime, pressChip } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

const LINKED_FIELDS = { type: 'team', companyId: crypto.randomUUID(), companyVerified: true };
const ARCHIVED_FIELDS = { status: 'archived', archivedAt: '2026-02-10T00:00:00.000Z' };

async function openList(projects) {
  return renderApp({ backend: await startFakeApi({ projects }), path: '/projects' });
}

async function openEditForm(fields) {
  const project = buildProject(fields);
  const backend = await startFakeApi({ projects: [project] });
  return renderApp({ backend, path: `/project/${project.id}/edit` });
}

async function fillNewProject() {
  const phone = await renderApp({ path: '/project/new' });
  await enterText('Project name', '판교 상가');
  await enterText('Daily wage', '180000');
  return phone;
}

async function saveForm(phone) {
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Projects' });
  await phone.runSync();
  return phone.network.findRequests('PUT', '/projects/:id')[0].body;
}

describe('project list', () => {
  test.each([
    ['Personal', {}],
    ['Team', { type: 'team' }],
    ['Linked', LINKED_FIELDS],
  ])('displays the %s tag', async (tag, fields) => {
    await openList([buildProject(fields)]);

    expect(await screen.findByText(tag)).toBeOnTheScreen();
  });

  test.each([
    ['an archived', ARCHIVED_FIELDS],
    ['a former', { type: 'team', leftAt: '2026-02-10T00:00:00.000Z' }],
  ])('lists %s project below the active ones', async (_description, fields) => {
    await openList([
      buildProject({ ...fields, name: 'Site A', joinedAt: '2026-02-01T00:00:00.000Z' }),
      buildProject({ name: 'Site B' }),
    ]);

    const texts = await screen.findAllByText(/^Site|^Past projects/);
    expect(texts.map((text) => text.props.children)).toEqual(['Site B', 'Past projects', 'Site A']);
  });

  test('offers a retry when the first pull fails', async () => {
    const backend = await startFakeApi({ projects: [buildProject()] });
    const phone = await createTestPhone({ backend, login: null });
    phone.network.setOnline(false);
    await phone.signIn();
    await renderApp({ phone, path: '/projects' });
    await screen.findByText("Couldn't load your projects");
    const retryButton = await screen.findByRole('button', { name: 'Try again' });

    phone.network.setOnline(true);
    await fireEvent.press(retryButton);

    expect(await screen.findByText('한빛아파트')).toBeOnTheScreen();
  });
});

describe('new project', () => {
  test('requires a name and a wage', async () => {
    await renderApp({ path: '/project/new' });

    await pressButton('Save');

    expect(await screen.findAllByText('This is required.')).toHaveLength(2);
  });

  test('rejects an end date before the start date', async () => {
    await fillNewProject();

    await pickDateTime('End date', '2026-03-08');

    expect(await screen.findByText(/can't be before the start date/)).toBeOnTheScreen();
  });

  test('saves a pasted coordinate pair with the radius', async () => {
    const phone = await fillNewProject();

    await enterText('Longitude', '37.5006, 127.0364');
    await pressChip('500 m');

    expect(await saveForm(phone)).toMatchObject({
      siteLat: 37.5006,
      siteLng: 127.0364,
      geofenceM: 500,
    });
  });

  test('reports swapped coordinates', async () => {
    await fillNewProject();
    await enterText('Latitude', '127.0364, 37.5006');

    await pressButton('Save');

    expect(await screen.findByText(/are swapped/)).toBeOnTheScreen();
  });

  test("fills the coordinates from the device's position", async () => {
    const phone = await fillNewProject();

    await pressButton('Use my location');
    await screen.findByDisplayValue('37.5665');

    expect(await saveForm(phone)).toMatchObject({ siteLat: 37.5665, siteLng: 126.978 });
  });

  test.each([
    ['denied', { permission: 'denied' }, /Location access is off/],
    ['unavailable', { position: null }, /Couldn't find your location/],
    [
      'approximate',
      { position: { latitude: 37, longitude: 127, accuracyM: 2000 } },
      /isn't precise enough/,
    ],
  ])('explains that the location is %s', async (_state, locationFields, expectedMessage) => {
    const phone = await renderApp({ path: '/project/new' });
    Object.assign(phone.deviceServices.location, locationFields);

    await pressButton('Use my location');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('asks before leaving with edits', async () => {
    await fillNewProject();

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('existing project', () => {
  test('sends only the edited field after another phone has changed the project', async () => {
    const phone = await openEditForm({ siteLat: 37.50061234, siteLng: 127.0364 });
    await enterText('Daily wage', '190000');
    const [project] = selectProjects(phone.getState());
    phone.backend.account.seed({ projects: [{ ...project, name: 'Renamed' }] });
    await phone.runSync();

    expect(await saveForm(phone)).toEqual({ defaultWageKrw: 190_000 });
  });

  test('archives after confirmation', async () => {
    await openEditForm();

    await pressButton('Archive project');
    await pressButton('Archive');

    expect(
      await screen.findByText(/archived. You can log days up to Mon, Mar 9/),
    ).toBeOnTheScreen();
  });

  test('restores an archived project', async () => {
    const phone = await openEditForm(ARCHIVED_FIELDS);

    await pressButton('Restore');

    await waitFor(() => expect(selectProjects(phone.getState())[0].status).toBe('active'));
  });

  test('deletes after confirmation and returns to the list, even with unsaved edits', async () => {
    await openEditForm();
    await enterText('Project name', '판교 상가');

    await pressButton('Delete project');
    await pressButton('Delete');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  test('says that deleting needs a connection', async () => {
    const phone = await openEditForm();
    phone.setOnline(false);

    await pressButton('Delete project');
    await pressButton('Delete');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });

  test('does not offer to delete a linked project', async () => {
    await openEditForm(LINKED_FIELDS);

    await screen.findByText(/archived but not deleted/);
    expect(screen.queryByRole('button', { name: 'Delete project' })).toBeNull();
  });

  test('does not let a member edit', async () => {
    await openEditForm({ type: 'team', role: 'member' });

    await screen.findByRole('tab', { name: 'Journal' });
    expect(screen.queryByRole('button', { name: 'Edit project' })).toBeNull();
  });
});

describe('project detail', () => {
  test('selects the Journal tab for an unknown tab parameter', async () => {
    const project = buildProject();
    const backend = await startFakeApi({ projects: [project] });

    await renderApp({ backend, path: `/project/${project.id}?tab=unknown` });

    expect(await screen.findByRole('tab', { name: 'Journal' })).toBeSelected();
  });

  test('reports a project that does not exist', async () => {
    await renderApp({ path: `/project/${crypto.randomUUID()}` });

    expect(await screen.findByText("We couldn't find this project")).toBeOnTheScreen();
  });
});
