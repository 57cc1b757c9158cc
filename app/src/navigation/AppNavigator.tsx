import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import { WorkspaceContext } from '../context/WorkspaceContext';
import { useCrashReports } from '../hooks/settings/useCrashReports';
import { CreateOrganisationScreen } from '../screens/accounts/CreateOrganisationScreen';
import { SignInScreen } from '../screens/accounts/SignInScreen';
import { MemberNavigator } from './MemberNavigator';

/** A module is evaluated on first use. Naming the navigator does that while the app is only waiting for its storage. */
const evaluateNavigator = () => MemberNavigator;

export function AppNavigator() {
  const { starting, session, workspace } = useSession();
  useCrashReports();
  useEffect(() => void setTimeout(evaluateNavigator), []);
  if (starting) return null;
  if (!session) return <SignInScreen />;
  if (!workspace) return <CreateOrganisationScreen />;
  return (
    <WorkspaceContext value={workspace}>
      <MemberNavigator key={session.user.id} />
    </WorkspaceContext>
  );
}
