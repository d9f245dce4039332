import { JoinTeamFlow } from '@/components/team/JoinTeamFlow';

export default function JoinTeamScreen() {
  return <JoinTeamFlow />;
}
