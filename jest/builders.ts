import { addMinutes } from 'date-fns';

import type { ReportDetail } from '@/api/report-detail';
import type { Line, Network, Report, Stop, User } from '@/api/schemas';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'rider@pepin.test',
    displayName: 'Strapontin',
    networkId: 'lyon',
    mascotId: 'pigeon',
    role: 'user',
    isPremium: false,
    fleezBalance: 1000,
    crownsMonth: 0,
    crownsTotal: 0,
    packId: null,
    hasAcceptedTerms: true,
    isSuspended: false,
    createdAt: '2027-01-01T08:00:00.000Z',
    ...overrides,
  };
}

export function buildNetwork(overrides: Partial<Network> = {}): Network {
  return {
    id: 'lyon',
    name: 'Lyon',
    center: { lat: 45.76, lng: 4.84 },
    bounds: { south: 45.5, west: 4.5, north: 46, east: 5.2 },
    modes: ['metro', 'tram', 'bus'],
    isAvailable: true,
    isDemo: false,
    ...overrides,
  };
}

export function buildLine(overrides: Partial<Line> = {}): Line {
  return {
    id: 'lyon-metro-a',
    networkId: 'lyon',
    shortName: 'A',
    mode: 'metro',
    color: '#e8308a',
    textColor: '#ffffff',
    ...overrides,
  };
}

export function buildStop(overrides: Partial<Stop> = {}): Stop {
  return {
    id: 'lyon-bellecour',
    networkId: 'lyon',
    name: 'Bellecour',
    lat: 45.7578,
    lng: 4.8335,
    lineIds: ['lyon-metro-a'],
    modes: ['metro'],
    ...overrides,
  };
}

/** A delay on line A at Bellecour, created now. */
export function buildReport(overrides: Partial<Report> = {}): Report {
  const now = new Date();
  return {
    id: 'report-1',
    networkId: 'lyon',
    type: 'delay',
    lineIds: ['lyon-metro-a'],
    stopId: 'lyon-bellecour',
    stopName: 'Bellecour',
    lat: 45.7578,
    lng: 4.8335,
    note: null,
    status: 'active',
    createdAt: now.toISOString(),
    expiresAt: addMinutes(now, 30).toISOString(),
    thankCount: 0,
    commentCount: 0,
    flagCount: 0,
    isResolved: false,
    ...overrides,
  };
}

/** The report of buildReport, as a rider other than its author reads it. */
export function buildReportDetail(overrides: Partial<ReportDetail> = {}): ReportDetail {
  return {
    ...buildReport(),
    author: { kind: 'anonymous' },
    isOwn: false,
    hasThanked: false,
    hasVotedResolved: false,
    resolutionVoteCount: 0,
    confirmingRiderCount: 0,
    ...overrides,
  };
}
