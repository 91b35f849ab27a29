import { createRouter } from './common/router.js';
import { alertRoutes } from './modules/alerts/alert-routes.js';
import { authRoutes } from './modules/auth/auth-routes.js';
import { badgeRoutes } from './modules/badges/badge-routes.js';
import { departureRoutes } from './modules/departures/departures-routes.js';
import { gameRoutes } from './modules/game/game-routes.js';
import { healthRoutes } from './modules/health/health-routes.js';
import { packRoutes } from './modules/packs/pack-routes.js';
import { trafficMessageRoutes } from './modules/traffic-messages/traffic-messages-routes.js';
import { userRoutes } from './modules/users/user-routes.js';
import { lineRoutes } from './modules/lines/line-routes.js';
import { locationRoutes } from './modules/locations/location-routes.js';
import { networkRoutes } from './modules/networks/network-routes.js';
import { liveReportRoutes } from './modules/reports/live-report-routes.js';
import { reportRoutes } from './modules/reports/report-routes.js';
import { stopRoutes } from './modules/stops/stop-routes.js';

export const apiRoutes = createRouter();

apiRoutes.route('/', healthRoutes);
apiRoutes.route('/', authRoutes);
apiRoutes.route('/', userRoutes);
apiRoutes.route('/', networkRoutes);
apiRoutes.route('/', lineRoutes);
apiRoutes.route('/', stopRoutes);
apiRoutes.route('/', locationRoutes);
apiRoutes.route('/', departureRoutes);
apiRoutes.route('/', alertRoutes);
apiRoutes.route('/', trafficMessageRoutes);
// Before reportRoutes, whose /reports/{id} also matches /reports/stream.
apiRoutes.route('/', liveReportRoutes);
apiRoutes.route('/', reportRoutes);
apiRoutes.route('/', gameRoutes);
apiRoutes.route('/', packRoutes);
apiRoutes.route('/', badgeRoutes);
