import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { regionIdSchema } from '@harupum/domain/regions';
import { tradeIdSchema } from '@harupum/domain/trades';
import { sql } from 'drizzle-orm';

import { createTestUser, database, NOW, TODAY } from '../../../test/server/fixtures.ts';
import { buildSearchStatement, searchListings } from './queries.ts';

const LISTING_COUNT = 100_000;
const MAX_SCANNED_ROW_COUNT = 2000;

function pickByRowNumber(values, seed) {
  return sql`(${sql.param(values)}::text[])[1 + abs(hashint4extended(row_number, ${seed}) % ${values.length})]`;
}

before(async () => {
  const leader = await createTestUser();
  const rowNumbers = sql`generate_series(1, ${LISTING_COUNT}::integer) as row_number`;
  const id = sql`('00000000-0000-4000-8000-' || lpad(row_number::text, 12, '0'))::uuid`;
  await database.execute(sql`
    insert into projects
      (id, owner_id, type, name, site_address, geofence_m, default_wage_krw, start_date, status)
    select ${id}, ${leader.id}, 'team', '현장', '', 300, 0, ${TODAY}, 'active' from ${rowNumbers}`);
  await database.execute(sql`
    insert into listings
      (id, project_id, trade, region, pay_min_krw, pay_max_krw, work_days, description, open, published_at)
    select ${id}, ${id}, ${pickByRowNumber(tradeIdSchema.options, 1)},
      ${pickByRowNumber(regionIdSchema.options, 2)}, 0, 0, '{1}', '', row_number % 5 > 0,
      ${NOW}::timestamptz - row_number * interval '1 minute'
    from ${rowNumbers}`);
  await database.execute(sql`
    insert into memberships (project_id, user_id, role, joined_at)
    select id, owner_id, 'leader', ${NOW} from projects`);
  await database.execute(sql`analyze listings, projects, memberships, users`);
});

function flattenPlan(node) {
  return [node, ...(node.Plans ?? []).flatMap(flattenPlan)];
}

const FILTERS = [
  {},
  { trade: 'rebar' },
  { trade: '목수' },
  { region: 'jeju' },
  { trade: 'rebar', region: 'jeju' },
  { trade: '목수', region: 'jeju' },
];

for (const filter of FILTERS) {
  for (const pageNumber of [1, 2]) {
    test(`page ${pageNumber} of a search for ${JSON.stringify(filter)} uses an index`, async () => {
      const cursor =
        pageNumber === 2 ? (await searchListings(database, filter)).nextCursor : undefined;
      const statement = buildSearchStatement(database, { ...filter, cursor });

      const { rows } = await database.execute(
        sql`explain (analyze, format json) ${statement.getSQL()}`,
      );

      const [result] = rows[0]['QUERY PLAN'];
      const scans = flattenPlan(result.Plan).filter((node) => node['Relation Name']);
      for (const tableName of ['listings', 'projects', 'memberships']) {
        const scan = scans.find((node) => node['Relation Name'] === tableName);
        const rowCount =
          (scan['Actual Rows'] + (scan['Rows Removed by Filter'] ?? 0)) * scan['Actual Loops'];
        assert.notEqual(scan['Node Type'], 'Seq Scan');
        assert.ok(rowCount <= MAX_SCANNED_ROW_COUNT, `Scanned ${rowCount} rows of ${tableName}`);
      }
    });
  }
}
