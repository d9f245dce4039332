import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { buildApplication, buildListing } from '@/test/factories/listing';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { enterText, pressCheckbox, pressSelectBox } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const project = buildProject({ type: 'team' });
const listing = buildListing({ projectId: project.id });
const FORM_PATH = `/project/${project.id}/listing`;

async function openScreen(path, records = {}) {
  const api = await startFakeApi({ listings: [listing], ...records });
  return { api, phone: await renderApp({ backend: api, path }) };
}

describe('Listing form', () => {
  async function pickOption(label, value) {
    await pressSelectBox(label);
    await fireEvent(screen.getAllByLabelText(label).at(-1), 'valueChange', value);
    await pressButton('OK');
  }

  test('publishes a new listing and returns to the Team tab', async () => {
    const { api } = await openScreen(FORM_PATH, { projects: [project], listings: [] });

    await pickOption('Trade', 'tiling');
    await pickOption('Region', 'jeju');
    await enterText('Minimum daily pay', '180,000원');
    await enterText('Maximum daily pay', '180000');
    await pressButton('Publish');

    expect(await screen.findByText('Open · Tiling · Jeju')).toBeOnTheScreen();
    expect(api.account.getTable('listings').list()).toMatchObject([
      { payMinKrw: 180_000, payMaxKrw: 180_000, workDays: [1, 2, 3, 4, 5, 6] },
    ]);
  });

  test('closes the existing listing', async () => {
    await openScreen(FORM_PATH, { projects: [project] });

    await fireEvent(await screen.findByLabelText('Open for applications'), 'valueChange', false);
    await pressButton('Save');

    expect(await screen.findByText('Closed · Rebar · Seoul')).toBeOnTheScreen();
  });

  test('reports an inverted pay range while other fields are empty', async () => {
    await openScreen(FORM_PATH, { projects: [project], listings: [] });

    await enterText('Minimum daily pay', '200001');
    await enterText('Maximum daily pay', '200000');
    await pressButton('Publish');

    expect(await screen.findByText(/can't be more than maximum pay/)).toBeOnTheScreen();
  });

  test('refuses a listing without a working day', async () => {
    await openScreen(FORM_PATH, { projects: [project], listings: [{ ...listing, workDays: [1] }] });

    await pressCheckbox('Mon');
    await pressButton('Save');

    expect(await screen.findByText('Choose at least one working day.')).toBeOnTheScreen();
  });
});

describe('Applicants', () => {
  function openTeamTab(applicationFields = {}) {
    const application = buildApplication({
      listing,
      applicantId: crypto.randomUUID(),
      ...applicationFields,
    });
    return openScreen(`/project/${project.id}?tab=team`, {
      projects: [project],
      applications: [application],
    });
  }

  test.each([
    ['Call 윤재민, 010-1234-5678', '+821012345678', 'tel:+821012345678'],
    ['E-mail 윤재민, yoon@example.com', 'yoon@example.com', 'mailto:yoon@example.com'],
  ])('"%s" opens the URL for %s', async (buttonName, applicantContact, expectedUrl) => {
    jest.mocked(openURL).mockResolvedValue(true);
    await openTeamTab({ applicantContact });

    await pressButton(buttonName);

    expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  test("Home's card opens the applicants", async () => {
    const applications = [buildApplication({ listing, applicantId: crypto.randomUUID() })];
    await openScreen('/', { projects: [project], applications });

    await pressButton(/Applicants \(1\)/);

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  test('declining clears the badge', async () => {
    const { api } = await openTeamTab();
    await screen.findByRole('tab', { name: 'Team, 1 new' });

    await pressButton('Decline');
    await pressButton('Decline application');

    expect(await screen.findByRole('tab', { name: 'Team' })).toBeOnTheScreen();
    expect(api.account.getTable('applications').list()).toMatchObject([{ status: 'declined' }]);
  });

  test('the applicants and the badge disappear when the user stops leading the team', async () => {
    const { api, phone } = await openTeamTab();
    await screen.findByText('Applicants (1)');

    api.account.seed({ projects: [{ ...project, role: 'member' }] });
    await phone.runSync();

    expect(await screen.findByRole('tab', { name: 'Team' })).toBeOnTheScreen();
    expect(screen.queryByText('Applicants (1)')).not.toBeOnTheScreen();
  });
});
