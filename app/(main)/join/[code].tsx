import { useLocalSearchParams } from 'expo-router';

import { JoinTeamFlow } from '@/components/team/JoinTeamFlow';

export default function InviteLinkScreen() {
  const { code } = useLocalSearchParams<{ code: string }>();

  return <JoinTeamFlow key={code} initialCode={code} />;
}
