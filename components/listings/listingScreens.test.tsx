import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { buildApplication, buildListing } from '@/test/factories/listing';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { enterText, pressChip } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { pressCheckbox } from '@/test/pressCheckbox';
import { renderApp } from '@/test/renderApp';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const project = buildProject({ type: 'team' });
const listing = buildListing({ projectId: project.id });
const LISTING_PATH = `/listing/${listing.id}`;
const FORM_PATH = `/project/${project.id}/listing`;

async function openScreen(path, records = {}) {
  const api = await startFakeApi({ listings: [listing], ...records });
  return { api, phone: await renderApp({ backend: api, path }) };
}

function waitForRemoval(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

describe('Find teams', () => {
  const listings = [listing, buildListing({ trade: 'formwork', region: 'busan' })];

  test('a card has the trade, location, pay range and working days', async () => {
    await openScreen('/find-teams');

    expect(await screen.findByRole('button', { name: /Rebar · Seoul/ })).toHaveTextContent(
      /₩200,000–250,000.*Mon–Fri/,
    );
  });

  test.each([
    ['a typed synonym', () => enterText('Search by trade', '목수')],
    ['the trade sheet', () => pressButton('All trades').then(() => pressChip('Formwork'))],
    ['the region sheet', () => pressButton('All regions').then(() => pressChip('Busan'))],
  ])('filters by %s', async (_name, setFilter) => {
    await openScreen('/find-teams', { listings });
    await screen.findByText('Rebar · Seoul');

    await setFilter();

    await waitForRemoval('Rebar · Seoul');
    expect(await screen.findByText('Formwork · Busan')).toBeOnTheScreen();
    expect(screen.queryByText('Rebar · Seoul')).not.toBeOnTheScreen();
  });

  test('the empty state clears the filters', async () => {
    await openScreen('/find-teams');
    await enterText('Search by trade', '요리사');

    await pressButton('Show all teams');

    expect(await screen.findByText('Rebar · Seoul')).toBeOnTheScreen();
  });

  test('requests the next page at the end of the list', async () => {
    const api = await startFakeApi();
    api.respondWith('GET', '/listings', 200, { items: [], nextCursor: 'page-2' });
    const { network } = await renderApp({ backend: api, path: '/find-teams' });

    await fireEvent(await screen.findByText('No team is recruiting yet'), 'endReached');

    await waitFor(() =>
      expect(network.findRequests('GET', '/listings').map(({ query }) => query.cursor)).toContain(
        'page-2',
      ),
    );
  });

  test('a search without a connection can be retried', async () => {
    const { phone } = await openScreen('/find-teams', { listings });
    const restoreConnection = phone.network.dropResponses('GET', '/listings');
    await enterText('Search by trade', '목수');
    await screen.findByText("Couldn't load this");

    restoreConnection();
    await pressButton('Try again');

    expect(await screen.findByText('Formwork · Busan')).toBeOnTheScreen();
  });
});

describe('Listing', () => {
  test('has the description, leader, team size, company and what the leader will see', async () => {
    await openScreen(LISTING_PATH, { listings: [{ ...listing, companyName: '한빛건설' }] });

    for (const text of [
      listing.description,
      '박정식',
      '4 people',
      '한빛건설',
      /your name, trade and contact/,
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    ["You're on this team.", { projects: [project] }],
    ['This listing is closed.', { listings: [{ ...listing, open: false }] }],
    ['This listing has closed', { listings: [] }],
    [
      'The leader declined your application.',
      { applications: [buildApplication({ listing, status: 'declined' })] },
    ],
  ])('replaces Apply with "%s"', async (message, records) => {
    await openScreen(LISTING_PATH, records);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Apply' })).not.toBeOnTheScreen();
  });

  test('explains a listing that closed after it was loaded', async () => {
    const { api } = await openScreen(LISTING_PATH);
    api.respondWithError('POST', '/applications', 'listing_closed');

    await pressButton('Apply');
    await pressButton('Send application');

    expect(await screen.findByText('This listing is closed.')).toBeOnTheScreen();
  });
});

describe('My applications', () => {
  test.each([
    ['sent', 'Sent'],
    ['accepted', 'Accepted'],
    ['declined', 'Declined'],
  ])('labels status %s as %s', async (status, label) => {
    await openScreen('/applications', { applications: [buildApplication({ listing, status })] });

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  test('withdraws a sent application', async () => {
    const { api } = await openScreen('/applications', {
      applications: [buildApplication({ listing })],
    });

    await pressButton(/Rebar · Seoul/);
    await pressButton('Withdraw application');
    await pressButton('Withdraw');

    expect(await screen.findByRole('button', { name: 'Apply' })).toBeOnTheScreen();
    expect(api.account.getTable('applications').list()).toEqual([]);
  });

  test('the empty state leads to Find teams', async () => {
    await openScreen('/applications');

    await pressButton('Find teams');

    expect(await screen.findByText('Rebar · Seoul')).toBeOnTheScreen();
  });
});

describe('Listing form', () => {
  async function pickOption(label, value) {
    await pressButton(label);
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
    ['Call 윤재민', '+821012345678', 'tel:+821012345678'],
    ['E-mail 윤재민', 'yoon@example.com', 'mailto:yoon@example.com'],
  ])('"%s" opens %s', async (buttonName, applicantContact, expectedUrl) => {
    jest.mocked(openURL).mockResolvedValue(true);
    await openTeamTab({ applicantContact });

    await pressButton(buttonName);

    expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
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
