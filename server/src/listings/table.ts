import type { RegionId } from '@harupum/domain/regions';
import type { TradeId } from '@harupum/domain/trades';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { checkMoney, isoTimestamp } from '../database/columns.ts';
import { projectContentColumns } from '../projects/table.ts';

/** A listing's `leaderId` is the project's `ownerId`, so it follows a transfer of the role. */
export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey(),
    ...projectContentColumns,
    trade: text().$type<TradeId>().notNull(),
    region: text().$type<RegionId>().notNull(),
    payMinKrw: integer().notNull(),
    payMaxKrw: integer().notNull(),
    workDays: integer().array().notNull(),
    description: text().notNull(),
    open: boolean().notNull(),
    publishedAt: isoTimestamp().notNull(),
  },
  (table) => {
    const isOpen = sql`${table.open}`;
    const sortKey = [table.publishedAt, table.id] as const;
    return [
      unique('listings_project_unique').on(table.projectId),
      index('listings_open_index')
        .on(...sortKey)
        .where(isOpen),
      index('listings_trade_index')
        .on(table.trade, ...sortKey)
        .where(isOpen),
      index('listings_region_index')
        .on(table.region, ...sortKey)
        .where(isOpen),
      index('listings_trade_region_index')
        .on(table.trade, table.region, ...sortKey)
        .where(isOpen),
      checkMoney('listings_pay_min_check', table.payMinKrw),
      checkMoney('listings_pay_max_check', table.payMaxKrw),
      check('listings_pay_range_check', sql`${table.payMinKrw} <= ${table.payMaxKrw}`),
      check(
        'listings_work_days_check',
        sql`cardinality(${table.workDays}) > 0 and ${table.workDays} <@ '{0,1,2,3,4,5,6}'`,
      ),
    ];
  },
);
