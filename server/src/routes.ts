import { registerAccountRoutes } from './account/routes.ts';
import { registerApplicationRoutes } from './applications/routes.ts';
import { registerAttendanceRoutes } from './attendances/routes.ts';
import { requireSignIn } from './auth/authentication.ts';
import { registerSignInRoutes, registerSignOutRoute } from './auth/routes.ts';
import { requireVerifiedCompany } from './companies/authentication.ts';
import { registerCompanyDocumentRoutes } from './companies/documentRoutes.ts';
import { registerCompanyProjectRoutes } from './companies/projectRoutes.ts';
import { registerCompanyTaskRoutes } from './companies/taskRoutes.ts';
import type { App, ServerContext } from './context.ts';
import { registerDocumentRoutes } from './documents/routes.ts';
import { registerExpenseRoutes } from './expenses/routes.ts';
import { registerHealthRoute } from './health/routes.ts';
import { registerInvitePage } from './invites/invitePage.ts';
import { registerInviteRoutes } from './invites/routes.ts';
import { registerJournalEntryRoutes } from './journalEntries/routes.ts';
import { registerLinkCodeRoute } from './linkCodes/routes.ts';
import { registerListingRoutes } from './listings/routes.ts';
import { registerMembershipRoutes } from './memberships/routes.ts';
import { registerPaymentRoutes } from './payments/routes.ts';
import { registerPaySettingsRoutes } from './paySettings/routes.ts';
import { registerPhotoRoutes } from './photos/routes.ts';
import { registerProjectRoutes } from './projects/routes.ts';
import { registerPushTokenRoute } from './pushTokens/routes.ts';
import { registerRealtimeRoute } from './realtime/routes.ts';
import { registerSyncRoute } from './sync/routes.ts';
import { registerTaskRoutes } from './tasks/routes.ts';
import { registerTbmReportRoutes } from './tbmReports/routes.ts';
import { registerTimesheetRoute } from './timesheets/routes.ts';

/** Each `register` call is a scope: its authentication hook applies only to its own routes. */
export async function registerRoutes(app: App, context: ServerContext): Promise<void> {
  await registerRealtimeRoute(app, context);

  await app.register(async (publicScope: App) => {
    registerHealthRoute(publicScope, context);
    registerSignInRoutes(publicScope, context);
    registerInvitePage(publicScope);
  });

  await app.register(async (signedInScope: App) => {
    requireSignIn(signedInScope, context);
    registerSignOutRoute(signedInScope, context);
    registerAccountRoutes(signedInScope, context);
    registerPushTokenRoute(signedInScope, context);
    registerSyncRoute(signedInScope, context);
    registerProjectRoutes(signedInScope, context);
    registerAttendanceRoutes(signedInScope, context);
    registerJournalEntryRoutes(signedInScope, context);
    registerMembershipRoutes(signedInScope, context);
    registerInviteRoutes(signedInScope, context);
    registerDocumentRoutes(signedInScope, context);
    registerTaskRoutes(signedInScope, context);
    registerTbmReportRoutes(signedInScope, context);
    registerPhotoRoutes(signedInScope, context);
    registerLinkCodeRoute(signedInScope, context);
    registerExpenseRoutes(signedInScope, context);
    registerPaySettingsRoutes(signedInScope, context);
    registerPaymentRoutes(signedInScope, context);
    registerListingRoutes(signedInScope, context);
    registerApplicationRoutes(signedInScope, context);
    registerTimesheetRoute(signedInScope, context);
  });

  await app.register(async (companyScope: App) => {
    requireVerifiedCompany(companyScope, context);
    registerCompanyProjectRoutes(companyScope, context);
    registerCompanyTaskRoutes(companyScope, context);
    registerCompanyDocumentRoutes(companyScope, context);
  });
}
