import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildApplication, buildListing } from '@/test/factories/listing';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { enterText, pressChip } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

const project = buildProject({ type: 'team' });
const listing = buildListing({ projectId: project.id });
const LISTING_PATH = `/listing/${listing.id}`;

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
    ['a typed region', () => enterText('Search by trade', '부산')],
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

  test.each([
    ['Try again', () => fireEvent.press(screen.getByRole('button', { name: 'Try again' }))],
    ['the next sync', (phone) => phone.runSync()],
  ])('%s repeats a search that had no connection', async (_name, retrySearch) => {
    const { phone } = await openScreen('/find-teams', { listings });
    await screen.findByText('Rebar · Seoul');
    const restoreConnection = phone.network.dropResponses('GET', '*');
    await enterText('Search by trade', '목수');
    await screen.findByText("Couldn't load this");

    restoreConnection();
    await retrySearch(phone);

    expect(await screen.findByText('Formwork · Busan')).toBeOnTheScreen();
  });

  test('returning to the tab loads new listings', async () => {
    const { api } = await openScreen('/find-teams');
    await screen.findByText('Rebar · Seoul');
    await fireEvent.press(screen.getByRole('tab', { name: 'Projects' }));
    api.account.seed({ listings });

    await fireEvent.press(screen.getByRole('tab', { name: 'Find teams' }));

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
