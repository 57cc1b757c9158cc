import { useSession } from '../context/SessionContext';
import { WorkspaceContext } from '../context/WorkspaceContext';
import { useCrashReports } from '../hooks/settings/useCrashReports';
import { CreateOrganisationScreen } from '../screens/accounts/CreateOrganisationScreen';
import { SignInScreen } from '../screens/accounts/SignInScreen';
import { MemberNavigator } from './MemberNavigator';

export function AppNavigator() {
  const { starting, session, workspace } = useSession();
  useCrashReports();
  if (starting) return null;
  if (!session) return <SignInScreen />;
  if (!workspace) return <CreateOrganisationScreen />;
  return (
    <WorkspaceContext value={workspace}>
      <MemberNavigator key={session.user.id} />
    </WorkspaceContext>
  );
}
