import { router } from 'expo-router';

export function openSettlement(projectId: string, period: string): void {
  router.push({ pathname: '/project/[id]/settlement', params: { id: projectId, period } });
}

export function openPaySettings(projectId: string): void {
  router.push({ pathname: '/project/[id]/pay-settings', params: { id: projectId } });
}
