import { createRouter } from './common/router.js';
import { authRoutes } from './modules/auth/auth-routes.js';
import { healthRoutes } from './modules/health/health-routes.js';
import { userRoutes } from './modules/users/user-routes.js';

export const apiRoutes = createRouter();

apiRoutes.route('/', healthRoutes);
apiRoutes.route('/', authRoutes);
apiRoutes.route('/', userRoutes);
