import { isMatch } from 'es-toolkit/compat';

async function listSyncedRecords(client) {
  const records = [];
  let page = { cursor: '0', hasMore: true };
  while (page.hasMore) {
    page = await client.sendRequest('GET', `/sync?cursor=${page.cursor}`);
    records.push(...page.attendances, ...page.journalEntries, ...page.expenses, ...page.payments);
  }
  return records;
}

async function listTeamRecords({ leader, projectId }, path) {
  const records = [];
  const query = new URLSearchParams({ projectId });
  for (;;) {
    const { items, nextCursor } = await leader.sendRequest('GET', `${path}?${query}`);
    records.push(...items);
    if (nextCursor === null) return records;
    query.set('cursor', nextCursor);
  }
}

/** Returns the acknowledged writes that the API does not show. Throws for a photo without its files. */
export async function listLostWrites({ team, acknowledgedWrites }) {
  const photos = await listTeamRecords(team, '/photos');
  for (const { id } of photos) {
    await team.leader.sendRequest('GET', `/photos/${id}/file?size=full`);
    await team.leader.sendRequest('GET', `/photos/${id}/file?size=thumbnail`);
  }
  const records = [
    ...photos,
    ...(await listTeamRecords(team, '/tasks')),
    ...(await listSyncedRecords(team.leader)),
  ];
  const recordsById = new Map(records.map((record) => [record.id, record]));

  return acknowledgedWrites.filter(({ id, fields }) =>
    fields === null ? recordsById.has(id) : !isMatch(recordsById.get(id), fields),
  );
}
