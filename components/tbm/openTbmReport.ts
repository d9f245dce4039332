import { router } from 'expo-router';

/** With `projectId`, opens the form for a new report `id` of that project. */
export function openTbmReport(params: { id: string; projectId?: string }): void {
  router.push({ pathname: '/tbm/[id]', params });
}
