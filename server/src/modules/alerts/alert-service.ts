import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { subMinutes } from 'date-fns';
import { and, eq } from 'drizzle-orm';

import { ApiError } from '../../common/api-error.js';
import type { CoreContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { type AlertRow, alerts } from '../../db/schema/alerts.js';
import { runTransaction } from '../../db/transaction.js';
import { findDeparture } from '../departures/departure-service.js';
import { lockUser } from '../users/user-service.js';
import { applyCurrentDeparture, buildDepartureColumns } from './alert-departure.js';
import { FINISHED_ALERT_LIFETIME_MIN, FREE_ALERT_LIMIT, isFinished } from './alert-rules.js';
import type { NewAlert } from './alert-schemas.js';

/** The caller holds the user's lock. */
async function refreshAlerts(
  context: CoreContext,
  tx: Transaction,
  userId: string,
): Promise<AlertRow[]> {
  const currentAlerts: AlertRow[] = [];
  for (const stored of await tx.select().from(alerts).where(eq(alerts.userId, userId))) {
    const current = applyCurrentDeparture(context, stored);
    if (!isDeepStrictEqual(current, stored)) {
      await tx.update(alerts).set(current).where(eq(alerts.id, current.id));
    }
    currentAlerts.push(current);
  }
  return currentAlerts;
}

export async function listAlerts(context: CoreContext, userId: string): Promise<AlertRow[]> {
  const userAlerts = await runTransaction(context.db, async (tx) => {
    await lockUser(tx, userId);
    return refreshAlerts(context, tx, userId);
  });
  const oldestDepartureAt = subMinutes(context.clock.getNow(), FINISHED_ALERT_LIFETIME_MIN);
  return userAlerts
    .filter((alert) => alert.expectedAt > oldestDepartureAt)
    .sort((first, second) => first.expectedAt.getTime() - second.expectedAt.getTime());
}

function buildAlert(context: CoreContext, userId: string, request: NewAlert): AlertRow {
  const { networkId, departureKey } = request;
  const departure = findDeparture(context, networkId, departureKey);
  if (!departure) {
    throw new ApiError('NOT_FOUND', `departureKey ${departureKey} is not in network ${networkId}`);
  }
  const alert = applyCurrentDeparture(context, {
    ...request,
    ...buildDepartureColumns(context, networkId, departure),
    id: randomUUID(),
    userId,
    status: 'scheduled',
    createdAt: context.clock.getNow(),
  });
  if (alert.status === 'cancelled') {
    throw new ApiError('DEPARTURE_CANCELLED', `departureKey ${departureKey} is cancelled`);
  }
  if (alert.status === 'departed') {
    throw new ApiError('DEPARTURE_PASSED', `expectedAt ${departure.expectedAt} is in the past`);
  }
  return alert;
}

/** Several keys can resolve to one departure, such as those from before its stop was merged. */
function getCurrentKey(context: CoreContext, { networkId, departureKey }: NewAlert): string {
  return findDeparture(context, networkId, departureKey)?.departureKey ?? departureKey;
}

export function createAlert(
  context: CoreContext,
  userId: string,
  request: NewAlert,
): Promise<{ alert: AlertRow; isNew: boolean }> {
  return runTransaction(context.db, async (tx) => {
    const user = await lockUser(tx, userId);
    const userAlerts = await refreshAlerts(context, tx, userId);
    const currentKey = getCurrentKey(context, request);
    const existing = userAlerts.find((alert) => getCurrentKey(context, alert) === currentKey);
    if (existing && !isFinished(existing)) {
      return { alert: existing, isNew: false };
    }

    const alert = buildAlert(context, userId, request);
    const scheduledCount = userAlerts.filter(({ status }) => status === 'scheduled').length;
    if (!user.isPremium && scheduledCount >= FREE_ALERT_LIMIT) {
      const message = `${scheduledCount} alerts are scheduled; the free limit is ${FREE_ALERT_LIMIT}`;
      throw new ApiError('ALERT_LIMIT_REACHED', message);
    }
    if (existing) {
      // The feed has reinstated a departure that it had reported as cancelled or past.
      await tx.delete(alerts).where(eq(alerts.id, existing.id));
    }
    await tx.insert(alerts).values(alert);
    return { alert, isNew: true };
  });
}

export async function deleteAlert({ db }: CoreContext, userId: string, id: string): Promise<void> {
  const [result] = await db.delete(alerts).where(and(eq(alerts.id, id), eq(alerts.userId, userId)));
  if (result.affectedRows === 0) {
    throw new ApiError('NOT_FOUND', `The user has no alert with id ${id}`);
  }
}
